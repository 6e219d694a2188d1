export const LIMITS_TEXT = {
  title: 'Before you\nmeasure',
  acknowledge: 'I understand',
  source: {
    title: 'A reading doesn’t name its source',
    detail: 'Magnets, steel, currents, accessories and moving the phone all count.',
  },
  disc: { title: 'The disc shows strength only', detail: 'Not direction, shape or depth.' },
  sampling: {
    title: 'AR shows only where you sampled',
    detail: 'Empty space is unmeasured, not field-free.',
  },
  magneticOnly: {
    title: 'Magnetic fields only',
    detail: 'No electric fields, temperature or ionizing radiation.',
  },
  uncalibrated: {
    title: 'Not calibrated equipment',
    detail: 'Never for safety, navigation, medical or inspection use.',
  },
  repeat: {
    title: 'Repeat your pass',
    detail:
      'Same orientation, distance, speed and path. A pattern that repeats says more than one peak.',
  },
} as const;
