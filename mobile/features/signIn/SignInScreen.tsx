import { emailSchema, MAX_EMAIL_LENGTH } from '@cuebook/core/signIn';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { AppIcon } from '../../components/AppIcon';
import { Button } from '../../components/Button';
import { HeroBackground } from '../../components/HeroBackground';
import { InlineError } from '../../components/InlineError';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useServices } from '../../providers/ServicesProvider';
import { LegalNotice } from '../account/LegalNotice';
import { useDeviceRelease } from '../notifications/useDeviceRelease';
import { AppleLogo, GoogleLogo } from './ProviderLogos';
import { useProviderSignIn, useRequestCode } from './queries';
import { SignInIllustration } from './SignInIllustration';
import { getSignInErrorMessage } from './signInMessages';

const PROVIDER_BUTTONS = {
  apple: { label: 'Apple', variant: 'inverse', leading: <AppleLogo /> },
  google: { label: 'Google', variant: 'secondary', leading: <GoogleLogo /> },
} as const;

function EmailForm(): ReactElement {
  const [text, setText] = useState('');
  const [isInvalid, setIsInvalid] = useState(false);
  const codeRequest = useRequestCode();
  const requestError = codeRequest.error && getSignInErrorMessage(codeRequest.error);

  function changeText(nextText: string): void {
    setText(nextText);
    setIsInvalid(false);
    if (codeRequest.isError) codeRequest.reset();
  }

  function submitEmail(): void {
    if (codeRequest.isPending) return;
    const email = emailSchema.safeParse(text).data;
    setIsInvalid(!email);
    if (!email) return;
    codeRequest.mutate(email, {
      onSuccess: () => router.push({ pathname: '/sign-in/code', params: { email } }),
    });
  }

  return (
    <View className="gap-2.5">
      <TextField
        label="Email address"
        icon="mail"
        isPill
        value={text}
        onChangeText={changeText}
        onSubmitEditing={submitEmail}
        error={isInvalid ? 'Enter your email address, like name@example.com.' : requestError}
        maxLength={MAX_EMAIL_LENGTH}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
      />
      <Button label="Email me a code" isLoading={codeRequest.isPending} onPress={submitEmail} />
    </View>
  );
}

function ProviderButtons(): ReactElement {
  const { providers } = useServices().platformSignIn;
  const signIn = useProviderSignIn();
  return (
    <View className="gap-3">
      <View className="flex-row items-center gap-3 px-2">
        <View className="h-px flex-1 bg-border" />
        <Text variant="footnote" color="textTertiary">
          or continue with
        </Text>
        <View className="h-px flex-1 bg-border" />
      </View>
      <View className="flex-row gap-2.5">
        {providers.map((provider) => (
          <View key={provider} className="flex-1">
            <Button
              {...PROVIDER_BUTTONS[provider]}
              accessibilityLabel={`Continue with ${PROVIDER_BUTTONS[provider].label}`}
              isLoading={signIn.isPending && signIn.variables === provider}
              onPress={() => {
                if (!signIn.isPending) signIn.mutate(provider);
              }}
            />
          </View>
        ))}
      </View>
      {signIn.error && <InlineError message={getSignInErrorMessage(signIn.error)} />}
    </View>
  );
}

export function SignInScreen(): ReactElement {
  useDeviceRelease();
  return (
    <Screen background={<HeroBackground />} hasBottomInset>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerClassName="w-full max-w-[460px] grow self-center"
      >
        <View className="flex-row items-center gap-2.5 px-6 pt-2">
          <AppIcon size={36} />
          <Text variant="sectionTitle" weight="extrabold">
            Cuebook
          </Text>
        </View>
        <SignInIllustration />
        <View className="gap-3.5 px-5 pb-2 pt-3">
          <View className="gap-2 px-1 pb-1">
            <Text role="heading" variant="title">
              {'Every note links\nto its moment.'}
            </Text>
            <Text variant="callout" color="textSecondary">
              Turn videos, files and recordings into notes you can search, question and replay.
            </Text>
          </View>
          <EmailForm />
          <ProviderButtons />
          <LegalNotice text="By continuing you agree to the" />
        </View>
      </ScrollView>
    </Screen>
  );
}
