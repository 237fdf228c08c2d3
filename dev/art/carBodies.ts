/** A side view facing right, with the origin on the ground under the middle of the car. */
export interface CarBody {
  outline: string;
  windows: string;
  pillars: string;
  doorSeams: string;
  headlight: string;
  taillight: string;
  halfLength: number;
  height: number;
  /** The y of the lower edge of the side windows. */
  beltY: number;
  /** The x at which the hood meets the windscreen. */
  cowlX: number;
  spoilerMount: { x: number; y: number };
  handleXs: number[];
  axleX: number;
  wheelRadius: number;
}

export const CAR_BODIES = {
  liftback: {
    outline:
      'M-133-17q-8-2-8-13l1-18 4-8-3-13 17-2Q-70-92-14-93q28 0 44 6l48 24q40 6 56 17 8 6 7 18v7q-1 7-9 7H-100z',
    windows: 'M-100-69Q-60-87-14-87q26 0 40 6l39 20-25 1z',
    pillars: 'M-16-90l4 32M-66-86l-5 22M40-78v20',
    doorSeams: 'M-12-62q3 22 0 43M54-60q5 20 0 41M-74-66q-2 12 14 24l6 23H54',
    headlight: 'M104-55q20 4 32 13l-10 1q-14-4-22-14z',
    taillight: 'M-139-64l22 1-15 7-3 14h-6z',
    halfLength: 141,
    height: 93,
    beltY: -62,
    cowlX: 78,
    spoilerMount: { x: -134, y: -70 },
    handleXs: [-64, -4],
    axleX: 85,
    wheelRadius: 22,
  },
  hatchback: {
    outline:
      'M-116-15q-8-2-8-15l1-16q1-10 6-17l15-23-5-5q47-7 93-5 22 1 36 8l42 24q38 5 53 15 8 6 7 19v8q-1 8-9 8z',
    windows: 'M-95-69l15-18q34-4 66-3 20 1 32 8l34 20-102-1z',
    pillars: 'M-20-92l3 32M-64-92l-5 30',
    doorSeams: 'M-17-62q2 22 0 43M46-61q5 20 0 42M-70-64q0 12 16 24l6 21H46',
    headlight: 'M90-57q18 3 28 12l-12 1q-10-3-16-13z',
    taillight: 'M-119-63l17 1-6 9-15 3z',
    halfLength: 124,
    height: 96,
    beltY: -63,
    cowlX: 64,
    spoilerMount: { x: -104, y: -91 },
    handleXs: [-62, -9],
    axleX: 79,
    wheelRadius: 21,
  },
  kei: {
    outline:
      'M-100-14q-6 0-6-8v-40l4-42q1-9 12-9H28q12 0 17 9l19 33 30 5q10 2 11 12l2 30q0 10-8 10z',
    windows: 'M-95-71l2-30q0-4 5-4H28q7 0 10 6l16 30H-60z',
    pillars: 'M-10-108v42M-66-108v42M33-108l3 42',
    doorSeams: 'M-10-69v50M50-68q3 22-1 49M-66-69v22l15 14v14H49M-66-60h-32',
    headlight: 'M88-61h12q4 1 4 6v5H92q-4-1-4-6z',
    taillight: 'M-107-68h8v24h-8z',
    halfLength: 106,
    height: 113,
    beltY: -69,
    cowlX: 64,
    spoilerMount: { x: -100, y: -111 },
    handleXs: [-27, -4],
    axleX: 77,
    wheelRadius: 19,
  },
  minivan: {
    outline:
      'M-136-15q-8-1-8-11v-36l7-44-4-7q81-6 163-3 18 1 30 10l44 31q30 5 42 12 6 4 6 13v28q0 8-8 8z',
    windows: 'M-132-76l4-29q78-5 150-3 15 1 25 8l39 28-56 2z',
    pillars: 'M0-112l2 44M-70-112l-8 42M56-98v30',
    doorSeams: 'M2-71v52M62-70q3 22-3 51M-76-73v20l18 16 2 18H59M-76-65h-50',
    headlight: 'M112-67q18 3 30 10v6l-20-3z',
    taillight: 'M-145-82h8l1 34h-9z',
    halfLength: 144,
    height: 117,
    beltY: -72,
    cowlX: 96,
    spoilerMount: { x: -138, y: -113 },
    handleXs: [-16, 9],
    axleX: 90,
    wheelRadius: 22,
  },
  suv: {
    outline:
      'M-130-22q-10-4-11-16l2-24q1-8 6-13l19-22-7-5q51-7 109-4 18 1 30 8l38 22q52 3 76 11 9 3 9 13v18q-1 12-11 14H-100z',
    windows: 'M-106-80l16-17q40-5 78-2 15 1 25 7l31 18-110-1z',
    pillars: 'M-24-104l3 32M-70-104l-5 32',
    doorSeams: 'M-21-74q2 22 0 46M44-73q6 20 2 45M-75-75q2 14 18 26l7 21H46',
    headlight: 'M106-67q20 2 32 8l-2 4-22-3z',
    taillight: 'M-137-72l24 2-5 6-22 2z',
    halfLength: 141,
    height: 107,
    beltY: -75,
    cowlX: 58,
    spoilerMount: { x: -118, y: -102 },
    handleXs: [-66, -13],
    axleX: 86,
    wheelRadius: 25,
  },
} satisfies Record<string, CarBody>;
