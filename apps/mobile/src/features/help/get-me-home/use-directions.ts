import {
  type Directions,
  findDestination,
  findInstruction,
  getDirections,
} from '@daily-routine/client/help/directions';
import { useHouseholdState } from '@daily-routine/client/household/hooks';
import { useWalkingRoute } from '@daily-routine/client/maps/use-walking-route';
import type { Reply } from '@daily-routine/domain/alerts/schemas';
import { useEffect } from 'react';
import { useHelpActions } from '../use-help-actions';
import { useLivePosition } from './use-live-position';

/** Guides the child from the live position, and keeps the open alert's position up to date. */
export function useDirections(replies: Reply[]): Directions {
  const { places } = useHouseholdState();
  const { reportMovement } = useHelpActions();
  const { position, isLocating } = useLivePosition();
  const instruction = findInstruction(replies);
  const destination = findDestination(places, instruction);
  const routeState = useWalkingRoute(position, destination ?? null);

  useEffect(() => {
    if (position !== null) {
      void reportMovement(position);
    }
  }, [position, reportMovement]);

  return getDirections({ instruction, destination, position, isLocating, routeState });
}
