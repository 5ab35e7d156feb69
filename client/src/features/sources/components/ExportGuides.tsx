import ExternalLink from 'lucide-react-native/icons/external-link';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { IconTile } from '../../../components/IconTile';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useOpenUrl } from '../../../components/useOpenUrl';
import { getSourceName } from '../core/sourceNames';
import { SOURCE_ICONS } from './sourceIcons';

const EXPORT_SOURCES = ['strava', 'garmin'] as const;
type ExportSource = (typeof EXPORT_SOURCES)[number];

const EXPORT_URLS: Record<ExportSource, string> = {
  strava: 'https://www.strava.com/account',
  garmin: 'https://www.garmin.com/account/datamanagement/',
};

export function ExportGuides() {
  const { t } = useTranslation();
  const [openSource, setOpenSource] = useState<ExportSource>();
  return (
    <>
      <SectionHeader title={t('sources.exportGuide.listTitle')} />
      <ListGroup>
        {EXPORT_SOURCES.map((source) => (
          <ListRow
            key={source}
            title={t(`sources.exportGuide.${source}.title`)}
            subtitle={t(`sources.exportGuide.${source}.subtitle`)}
            leading={<IconTile icon={SOURCE_ICONS[source]} />}
            onPress={() => setOpenSource(source)}
          />
        ))}
      </ListGroup>
      {openSource && <ExportGuideSheet source={openSource} onClose={() => setOpenSource(undefined)} />}
    </>
  );
}

function ExportGuideSheet({ source, onClose }: { source: ExportSource; onClose: () => void }) {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const name = getSourceName(source);
  const steps = [
    t(`sources.exportGuide.${source}.request`),
    t('sources.exportGuide.download', { name }),
    t('sources.exportGuide.upload'),
  ];
  return (
    <Sheet isOpen title={t(`sources.exportGuide.${source}.title`)} onClose={onClose}>
      <Text tone="muted">{t('sources.exportGuide.note')}</Text>
      {steps.map((step, index) => (
        <View key={step} accessible className="flex-row items-start gap-3">
          <View className="min-h-7 min-w-7 items-center justify-center rounded-lg bg-primary">
            <Text variant="label" tone="on-primary">
              {index + 1}
            </Text>
          </View>
          <Text className="flex-1 pt-0.5">{step}</Text>
        </View>
      ))}
      <Button
        icon={ExternalLink}
        label={t('sources.exportGuide.open', { name })}
        className="mt-1"
        onPress={() => openUrl(EXPORT_URLS[source])}
      />
    </Sheet>
  );
}
