import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Text } from '../../components/Text';
import { useLegalPages } from './legalPages';

function LegalLink({ label, onPress }: { label: string; onPress(): void }): ReactElement {
  return (
    <Pressable
      role="link"
      hitSlop={{ top: 14, bottom: 14, left: 6, right: 6 }}
      onPress={onPress}
      className="active:opacity-60"
    >
      <Text variant="caption" color="accent">
        {label}
      </Text>
    </Pressable>
  );
}

/** `text` followed by the links to the terms and the privacy policy. */
export function LegalNotice({ text }: { text: string }): ReactElement {
  const { openTerms, openPrivacyPolicy } = useLegalPages();
  return (
    <View className="flex-row flex-wrap justify-center gap-x-1">
      <Text variant="caption" color="textTertiary" className="text-center">
        {text}
      </Text>
      <View className="flex-row gap-1">
        <LegalLink label="Terms" onPress={openTerms} />
        <Text variant="caption" color="textTertiary">
          and
        </Text>
        <LegalLink label="Privacy Policy" onPress={openPrivacyPolicy} />
      </View>
    </View>
  );
}
