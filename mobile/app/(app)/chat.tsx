import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { parseChatParams } from '../../features/chat/chatScope';
import { ChatScreen } from '../../features/chat/ChatScreen';

export default function ChatRoute(): ReactElement {
  return <ChatScreen {...parseChatParams(useLocalSearchParams())} />;
}
