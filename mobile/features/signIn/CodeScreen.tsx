import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '@cuebook/core/signIn';
import { router } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { ScrollView, View, type TextInput } from 'react-native';
import { Button } from '../../components/Button';
import { ScreenHeader } from '../../components/Headers';
import { InlineError } from '../../components/InlineError';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toast';
import { CodeInput } from './CodeInput';
import { useRequestCode, useVerifyCode } from './queries';
import { getCodeRejection, getSignInErrorMessage } from './signInMessages';

export function CodeScreen({ email }: { email: string }): ReactElement {
  const inputRef = useRef<TextInput>(null);
  const [code, setCode] = useState('');
  const verification = useVerifyCode(email);
  const codeRequest = useRequestCode();

  const rejection = getCodeRejection(verification.data);
  const error = codeRequest.error ?? verification.error;
  const errorMessage = error ? getSignInErrorMessage(error) : rejection?.message;
  const needsNewCode = rejection?.canRetry === false;
  const isSigningIn = verification.isPending || verification.data?.status === 'verified';

  function changeCode(nextCode: string): void {
    if (isSigningIn || nextCode === code) return;
    setCode(nextCode);
    codeRequest.reset();
    if (nextCode.length === SIGN_IN_CODE_LENGTH) verification.mutate(nextCode);
    else verification.reset();
  }

  function clearCode(): void {
    setCode('');
    verification.reset();
    inputRef.current?.focus();
  }

  function requestNewCode(): void {
    codeRequest.mutate(email, {
      onSuccess() {
        clearCode();
        showToast('We sent you a new code');
      },
    });
  }

  return (
    <Screen hasBottomInset>
      <ScreenHeader onLeave={() => router.dismissTo('/sign-in')} />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="w-full max-w-[460px] self-center px-6 pb-4 pt-4"
      >
        <Text role="heading" variant="title">
          Check your email
        </Text>
        <Text color="textSecondary" className="mt-2">
          We sent a {SIGN_IN_CODE_LENGTH}-digit code to
        </Text>
        <Text weight="semibold" className="mb-6">
          {email}
        </Text>
        <CodeInput
          ref={inputRef}
          code={code}
          onChange={changeCode}
          isRejected={rejection !== null}
        />
        <View className="min-h-[58px] pb-3 pt-3">
          {errorMessage ? <InlineError message={errorMessage} /> : null}
        </View>
        {!needsNewCode && (
          <Button
            label={rejection || verification.error ? 'Try again' : 'Sign in'}
            isDisabled={code.length < SIGN_IN_CODE_LENGTH}
            isLoading={isSigningIn}
            onPress={rejection ? clearCode : () => verification.mutate(code)}
            className="mb-1.5"
          />
        )}
        <Button
          label="Send a new code"
          variant={needsNewCode ? 'primary' : 'plain'}
          isDisabled={isSigningIn}
          isLoading={codeRequest.isPending}
          onPress={requestNewCode}
        />
        <Text
          variant="footnote"
          color="textTertiary"
          className={`text-center ${needsNewCode ? 'mt-4' : ''}`}
        >
          Codes work for {SIGN_IN_CODE_LIFETIME_MINUTES} minutes.
        </Text>
      </ScrollView>
    </Screen>
  );
}
