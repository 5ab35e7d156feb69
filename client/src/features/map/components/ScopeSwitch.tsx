import { clsx } from 'clsx';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Avatar } from '../../../components/Avatar';
import { Icon } from '../../../components/Icon';
import { RadioRow } from '../../../components/RadioRow';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useIsNarrowWindow } from '../hooks/useIsNarrowWindow';
import type { Scope } from '../hooks/useScopes';

interface ScopeSwitchProps {
  scope: Scope;
  scopes: readonly Scope[];
  onChange: (value: string) => void;
}

export function ScopeSwitch({ scope, scopes, onChange }: ScopeSwitchProps) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowWindow();
  const [isOpen, setIsOpen] = useState(false);

  function selectScope(value: string) {
    setIsOpen(false);
    onChange(value);
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={t('map.scope.switchLabel', { name: scope.label })}
        onPress={() => setIsOpen(true)}
        className={clsx(
          'min-h-touch shrink flex-row items-center rounded-control border border-border bg-surface shadow-md active:opacity-70',
          isNarrow ? 'gap-0.5 pl-2 pr-1' : 'gap-1.5 pl-2.5 pr-2',
        )}
      >
        {isNarrow ? (
          <Avatar name={scope.name} color={scope.color} size={20} />
        ) : (
          <>
            <View className="h-3 w-3 rounded" style={{ backgroundColor: scope.color }} />
            <Text variant="strong" numberOfLines={1} maxFontSizeMultiplier={1.4} className="shrink">
              {scope.label}
            </Text>
          </>
        )}
        <Icon icon={ChevronDown} tone="foreground" size={16} />
      </Pressable>
      <Sheet isOpen={isOpen} title={t('map.scope.title')} onClose={() => setIsOpen(false)}>
        <View role="radiogroup" aria-label={t('map.scope.title')}>
          {scopes.map(({ value, label, name, color, isPack }) => (
            <RadioRow
              key={value}
              leading={<Avatar name={name} color={color} />}
              title={label}
              subtitle={t(isPack ? 'map.scope.packHint' : 'map.scope.meHint')}
              isSelected={value === scope.value}
              onPress={() => selectScope(value)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
