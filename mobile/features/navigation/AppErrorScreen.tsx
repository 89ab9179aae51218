import type { ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';

export function AppErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  useEffect(() => SplashScreen.hide(), []);
  return (
    <View className="flex-1 justify-center bg-background">
      <EmptyState
        icon="warning"
        tone="danger"
        title="Something went wrong"
        message="Your notes and recordings are safe. Try again, and restart Cuebook if it keeps happening."
      >
        <Button label="Try again" onPress={() => void retry()} />
      </EmptyState>
    </View>
  );
}
