import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { LinkableSource, SourceLink } from '../../../api/schema';
import { ListGroup } from '../../../components/ListGroup';
import { useToast } from '../../../components/Toast';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useLinkSource } from '../api/useLinkSource';
import { HealthRow } from './HealthRow';
import { LinkDialog } from './LinkDialog';
import { SourceMenu } from './SourceMenu';
import { SourceRow } from './SourceRow';
import { UnlinkDialog } from './UnlinkDialog';

interface Prompt {
  type: 'link' | 'reconnect' | 'menu' | 'unlink';
  source: LinkableSource;
}

const PROMPT_TYPES = { unlinked: 'link', error: 'reconnect', linked: 'menu' } as const;

export function SourceList({ links }: { links: readonly SourceLink[] }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const isOffline = useIsOffline();
  const linkSource = useLinkSource();
  const [prompt, setPrompt] = useState<Prompt>();
  const closePrompt = () => setPrompt(undefined);
  const askToUnlink = (source: LinkableSource) => setPrompt({ type: 'unlink', source });

  function openPrompt({ source, status, isAvailable }: SourceLink) {
    if (isOffline) showToast({ tone: 'warning', message: t('sources.connect.needsNetwork') });
    else if (!linkSource.isPending)
      setPrompt({ type: isAvailable ? PROMPT_TYPES[status] : 'unlink', source });
  }

  function startLinking(source: LinkableSource) {
    closePrompt();
    linkSource.mutate(source);
  }

  return (
    <>
      <ListGroup>
        {links.map((link) => {
          const Row = link.source === 'health' ? HealthRow : SourceRow;
          const isLinking = linkSource.isPending && linkSource.variables === link.source;
          return <Row key={link.source} link={link} isLinking={isLinking} onPress={() => openPrompt(link)} />;
        })}
      </ListGroup>
      {(prompt?.type === 'link' || prompt?.type === 'reconnect') && (
        <LinkDialog
          source={prompt.source}
          isReconnect={prompt.type === 'reconnect'}
          onConfirm={() => startLinking(prompt.source)}
          onUnlink={() => askToUnlink(prompt.source)}
          onClose={closePrompt}
        />
      )}
      {prompt?.type === 'menu' && (
        <SourceMenu
          source={prompt.source}
          onUnlink={() => askToUnlink(prompt.source)}
          onClose={closePrompt}
        />
      )}
      {prompt?.type === 'unlink' && <UnlinkDialog source={prompt.source} onClose={closePrompt} />}
    </>
  );
}
