import type {FaultCategory} from '@pumpsetu/domain';

export interface DemoFault {
  category: FaultCategory;
  description: string;
  inspectionNotes: string;
  /** One catalog search per job card line. */
  partQueries: string[];
}

export const DEMO_FAULTS: DemoFault[] = [
  {
    category: 'no_water',
    description: 'The motor runs, but no water comes.',
    inspectionNotes: 'Impellers worn by sand. Bowls are in good condition.',
    partQueries: ['impeller', 'bearing'],
  },
  {
    category: 'low_discharge',
    description: 'પાણી પહેલાં કરતાં અડધું આવે છે.',
    inspectionNotes: 'Diffuser cracked at the second stage.',
    partQueries: ['diffuser'],
  },
  {
    category: 'motor_not_starting',
    description: 'कल रात से मोटर चालू नहीं हो रही है।',
    inspectionNotes: 'Cable joint burnt. Winding resistance is normal.',
    partQueries: ['cable'],
  },
  {
    category: 'tripping',
    description: 'The starter trips after five minutes.',
    inspectionNotes: 'Thrust bearing worn, so the motor draws high current.',
    partQueries: ['thrust', 'seal'],
  },
  {
    category: 'noise',
    description: 'Loud noise, and the pipe shakes.',
    inspectionNotes: 'Bush worn and shaft sleeve scored.',
    partQueries: ['bush', 'sleeve'],
  },
  {
    category: 'leakage',
    description: 'Water leaks near the outlet.',
    inspectionNotes: 'Seal hardened and leaking.',
    partQueries: ['seal'],
  },
];
