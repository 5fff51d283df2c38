import type { RouteInput } from '@home-care-clock/domain';

export type ClientFields = Omit<RouteInput<'createClient'>['body'], 'id'>;

/** Invented people and addresses, at coordinates around Dayton, Ohio. */
export const SAMPLE_CLIENTS = {
  ruth: {
    name: 'Ruth Alvarez',
    address: '18 Linden Court, Dayton',
    lat: 39.7553,
    lng: -84.1527,
    phone: '937-555-0118',
    emergencyContact: 'Elena Alvarez, 937-555-0119',
    careNotes: 'Type 2 diabetes. Breakfast before 9. The cat must stay indoors.',
    medicaidId: '104400218765',
  },
  walter: {
    name: 'Walter Osei',
    address: '402 Maple Avenue, Dayton',
    lat: 39.7589,
    lng: -84.1916,
    phone: '937-555-0141',
    emergencyContact: 'Ama Osei, 937-555-0142',
    careNotes: 'Uses a walker. Speak on his left side.',
    medicaidId: '104400377120',
  },
  june: {
    name: 'June Park',
    address: '7 Orchard Lane, Kettering',
    lat: 39.6895,
    lng: -84.1688,
    phone: '937-555-0163',
    emergencyContact: 'Daniel Park, 937-555-0164',
    careNotes: 'Early-stage dementia. Introduce yourself at each visit. Use the side door.',
    medicaidId: '104400590342',
  },
  harold: {
    name: 'Harold Brandt',
    address: '1260 Quarry Road, Huber Heights',
    lat: 39.8439,
    lng: -84.1247,
    phone: '937-555-0127',
    emergencyContact: 'Susan Brandt, 937-555-0128',
    careNotes: 'On oxygen, so no open flames. Use the gait belt for transfers.',
    medicaidId: '104400641988',
  },
  odessa: {
    name: 'Odessa Greene',
    address: '85 Sycamore Terrace, Trotwood',
    lat: 39.7973,
    lng: -84.3113,
    phone: '937-555-0185',
    emergencyContact: 'Calvin Greene, 937-555-0186',
    careNotes: 'Low vision. Put everything back where you found it.',
    defaultServiceCode: 'S5130',
  },
  frank: {
    name: 'Frank Dombrowski',
    address: '3310 Willow Bend Drive, Beavercreek',
    lat: 39.7092,
    lng: -84.0633,
    phone: '937-555-0151',
    emergencyContact: 'Marie Dombrowski, 937-555-0152',
    careNotes: 'Recovering from a hip replacement. Keep the hall light on at night.',
    medicaidId: '104400805531',
  },
} satisfies Record<string, ClientFields>;

export type SampleClientKey = keyof typeof SAMPLE_CLIENTS;

export const SAMPLE_TASKS: Record<SampleClientKey, string[]> = {
  ruth: ['Help with dressing', 'Prepare breakfast', 'Blood sugar reminder'],
  walter: ['Help with shower', 'Prepare lunch', 'Medication reminder'],
  june: ['Short walk', 'Laundry', 'Set out dinner'],
  harold: ['Help with transfers', 'Sponge bath', 'Change bed linens'],
  odessa: ['Light housekeeping', 'Grocery shopping', 'Read the mail aloud'],
  frank: ['Evening exercises', 'Help getting to bed'],
};
