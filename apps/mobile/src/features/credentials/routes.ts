import type { ScreenMap } from '../../navigation/types';
import { CredentialsScreen } from './CredentialsScreen';
import { PinEditorScreen } from './PinEditorScreen';
import { RegisterCardScreen } from './RegisterCardScreen';

export type CredentialsParamList = {
  Credentials: undefined;
  PinEditor: undefined;
  RegisterCard: undefined;
};

export const credentialsScreens: ScreenMap<CredentialsParamList> = {
  Credentials: CredentialsScreen,
  PinEditor: PinEditorScreen,
  RegisterCard: RegisterCardScreen,
};
