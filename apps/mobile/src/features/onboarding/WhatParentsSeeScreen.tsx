import type { ReactElement } from 'react';
import { StackScreen } from '../../components/StackScreen';

export function WhatParentsSeeScreen(): ReactElement {
  return <StackScreen title="What parents can see" />;
}
