import type { ScreenMap } from '../../navigation/types';
import { WhatParentsSeeScreen } from './WhatParentsSeeScreen';

export type OnboardingParamList = {
  WhatParentsSee: undefined;
};

export const onboardingScreens: ScreenMap<OnboardingParamList> = {
  WhatParentsSee: WhatParentsSeeScreen,
};
