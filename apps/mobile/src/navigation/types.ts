import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { ChildParamList } from './child-routes';
import type { ParentParamList } from './parent-routes';

export type ChildTabName = 'Today' | 'Feelings' | 'Stars' | 'Help';
export type ParentTabName = 'Dashboard' | 'Tasks' | 'Alerts' | 'More';

/** The routes of the signed-out, child and parent stacks. One stack is mounted at a time. */
export type RootParamList = ChildParamList &
  ParentParamList & {
    SignIn: undefined;
    ParentCode: undefined;
    SignedOutHelp: undefined;
    ChildTabs: NavigatorScreenParams<Record<ChildTabName, undefined>> | undefined;
    ParentTabs: NavigatorScreenParams<Record<ParentTabName, undefined>> | undefined;
  };

export type RouteName = keyof RootParamList;

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<RootParamList, Name>;

/** The screen component of each route in `ParamList`. */
export type ScreenMap<ParamList> = {
  [Name in keyof ParamList & RouteName]: ComponentType<ScreenProps<Name>>;
};
