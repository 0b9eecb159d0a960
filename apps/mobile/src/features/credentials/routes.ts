import type { ScreenMap } from '../../navigation/types';
import { CredentialsScreen } from './CredentialsScreen';

export type CredentialsParamList = {
  Credentials: undefined;
};

export const credentialsScreens: ScreenMap<CredentialsParamList> = {
  Credentials: CredentialsScreen,
};
