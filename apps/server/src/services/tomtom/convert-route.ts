import type { RouteStep, WalkingRoute } from '@daily-routine/domain/maps/schemas';
import type { TomTomInstruction, TomTomRoute } from './response-schemas';

type Maneuver = RouteStep['maneuver'];

/** The first match wins, so that ARRIVE_LEFT is an arrival. Any other code means straight on. */
const MANEUVER_PATTERNS: [RegExp, Maneuver][] = [
  [/^DEPART$/, 'depart'],
  [/^ARRIVE/, 'arrive'],
  [/UTURN$|^ROUNDABOUT_BACK$/, 'turn_around'],
  [/LEFT$/, 'left'],
  [/RIGHT$/, 'right'],
];

/** TomTom's own messages are written for drivers and use idioms, such as "Bear left". */
function describeStep(maneuver: Maneuver, { maneuver: code, street }: TomTomInstruction): string {
  switch (maneuver) {
    case 'depart':
      return street ? `Walk along ${street}` : 'Start walking';
    case 'straight':
      return street ? `Keep walking along ${street}` : 'Keep walking straight on';
    case 'left':
    case 'right': {
      const action = /^(BEAR|KEEP)_/.test(code) ? `Go slightly ${maneuver}` : `Turn ${maneuver}`;
      return street ? `${action} into ${street}` : action;
    }
    case 'turn_around':
      return 'Turn around';
    case 'arrive':
      return 'You have arrived';
  }
}

function convertInstructions(instructions: TomTomInstruction[]): RouteStep[] {
  return instructions.map((instruction, index) => {
    const maneuver =
      MANEUVER_PATTERNS.find(([pattern]) => pattern.test(instruction.maneuver))?.[1] ?? 'straight';
    const nextInstruction = instructions[index + 1] ?? instruction;
    return {
      maneuver,
      text: describeStep(maneuver, instruction),
      street: instruction.street ?? null,
      pointIndex: instruction.pointIndex,
      distanceM: nextInstruction.routeOffsetInMeters - instruction.routeOffsetInMeters,
    };
  });
}

/** Returns null if any part of `route` is closed to pedestrians or needs a ferry. */
export function convertRoute({
  summary,
  legs,
  sections,
  guidance,
}: TomTomRoute): WalkingRoute | null {
  const hasClosedSection = sections.some(({ travelMode }) => travelMode === 'other');
  const hasFerry = guidance.instructions.some(({ maneuver }) => maneuver === 'TAKE_FERRY');
  if (hasClosedSection || hasFerry) {
    return null;
  }
  return {
    distanceM: summary.lengthInMeters,
    durationSeconds: summary.travelTimeInSeconds,
    points: legs.flatMap((leg) =>
      leg.points.map(({ latitude, longitude }) => ({ lat: latitude, lng: longitude })),
    ),
    steps: convertInstructions(guidance.instructions),
  };
}
