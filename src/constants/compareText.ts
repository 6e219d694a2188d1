export const COMPARE_TEXT = {
  title: 'Compare passes',
  repeatability: 'Repeatability',
  verdicts: {
    'high-correlation': {
      title: 'The pattern repeats',
      message: 'The passes rise and fall in the same places. That doesn’t tell you what causes it.',
    },
    'moderate-correlation': {
      title: 'It partly repeats',
      message: 'The passes are alike only in part. Try again with the same path and speed.',
    },
    'unequal-spans': {
      title: 'It partly repeats',
      message: 'The shape is alike, but one pass changes over twice as much as another.',
    },
    'low-correlation': {
      title: 'The passes don’t line\u00A0up',
      message: 'A late start is enough to cause this. Trim them below to the same stretch.',
    },
    'no-signal': {
      title: 'Nothing to compare',
      message: 'Every pass changes by less than 2 µT. That doesn’t prove that nothing is there.',
    },
    'has-gap': {
      title: 'A pass has a gap',
      message: 'Trim it below to a stretch with no missing readings.',
    },
    'too-short': {
      title: 'A pass is too short',
      message: 'Each pass needs two readings or more. Widen it, or choose another recording.',
    },
  },
  chartTitle: 'Change along the pass, µT',
  chartLabel: 'Each pass’s change from its own median, from start to end',
  chartTicks: ['Start', 'Halfway', 'End'],
  trimPrompt: 'Drag the handles to trim',
  describeSpan: (span: string) => `spans ${span}`,
  passProblems: { 'has-gap': 'Has a gap', 'too-short': 'Too short' },
  trimToLongestRun: 'Use the longest stretch without a gap',
  describeTrimHandle: (edge: 'min' | 'max', name: string) =>
    `${edge === 'min' ? 'Start' : 'End'} of ${name}`,
  suggestThirdPass: 'Two can match by chance, so record a third.',
  method:
    'The passes are drawn unshifted, each against its own median. The score allows for slightly different timing, and 1 is a perfect match.',
  unavailable: {
    title: 'Choose 2 to 5 recordings',
    message: 'Some of these recordings are gone. Go back to Sessions and select again.',
  },
} as const;
