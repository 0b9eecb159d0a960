export function listLocationReasons(
  parentsText: string,
): { picture: string; title: string; subtitle: string }[] {
  return [
    {
      picture: 'house-with-garden',
      title: 'When you ask for help',
      subtitle: `The app shows you the way, and tells ${parentsText} where you are.`,
    },
    {
      picture: 'round-pushpin',
      title: 'When you arrive or leave',
      subtitle: `The app tells ${parentsText}. This is only for saved places, like home.`,
    },
    { picture: 'locked', title: 'At other times', subtitle: 'Nobody can see where you are.' },
  ];
}
