import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Illustration } from './Illustration';
import type { IllustrationName } from './illustrationPatterns';
import { Text } from './Text';

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message?: string;
  /** The buttons that fill the screen with content. */
  children?: ReactNode;
}

export function EmptyState({ illustration, title, message, children }: EmptyStateProps) {
  return (
    <View className="w-full max-w-[340px] grow items-center justify-center gap-5 self-center px-4 py-6">
      <Illustration name={illustration} />
      <View className="w-full gap-2">
        <Text role="heading" variant="heading" className="text-center">
          {title}
        </Text>
        {message ? (
          <Text tone="muted" className="text-center">
            {message}
          </Text>
        ) : null}
      </View>
      {children ? <View className="w-full gap-2">{children}</View> : null}
    </View>
  );
}
