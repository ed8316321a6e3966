import { type NavigatorScreenParams, useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { DocumentId } from '@/constants/documents';
import type { Prompt } from '@/practice/types';

export type TabParamList = {
  Today: undefined;
  History: undefined;
  Community: undefined;
  Settings: undefined;
};

export type StackParamList = {
  SignIn: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Record: { prompt: Prompt; previousTakeId?: string };
  Reflection: { takeId: string };
  Rewrite: { takeId: string };
  CustomPrompt: undefined;
  Wallet: undefined;
  BlockedVoices: undefined;
  Document: { documentId: DocumentId };
};

export type StackScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

export function useStackNavigation(): NativeStackNavigationProp<StackParamList> {
  return useNavigation();
}
