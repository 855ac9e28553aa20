import {
  DEFAULT_RISE_MGDL,
  HIGH_MGDL,
  LOW_MGDL,
  SETTING_BOUNDS_MGDL,
  VERY_LOW_MGDL,
} from '@/core/clinical';
import type { Format } from '../format';
import { sources, type Source } from './sources';

export interface ReferenceTopic {
  title: string;
  summary: string;
  /** Each source, with no more than it supports. */
  findings: [Source, string][];
}

export function dawnTopic({ figure, glucose }: Format): ReferenceTopic {
  return {
    title: 'Dawn pattern and the rise threshold',
    summary: `The dawn phenomenon is an early-morning rise in glucose with no low before it. It has no agreed definition: studies look for ${figure(10)} or ${glucose(20)} between the night’s lowest point and breakfast. Dawnline measures up to waking instead, and its default of ${glucose(DEFAULT_RISE_MGDL)} is its own, stricter choice. You can change it in Settings.`,
    findings: [
      [sources.bolli1984, 'Found the rise, without an earlier low, in type 1 and type 2 diabetes.'],
      [
        sources.monnier2013,
        `Used monitors and ${glucose(20)}, from the nadir to just before breakfast.`,
      ],
      [
        sources.carroll2005,
        `Proposed more than ${glucose(10)}, leaving out rises from insulin wearing off, which a curve alone cannot rule out.`,
      ],
      [
        sources.barua2024,
        'Notes the lack of a consensus definition for monitors, and that a fixed threshold ignores sensor error.',
      ],
    ],
  };
}

export function somogyiTopic(): ReferenceTopic {
  return {
    title: 'Somogyi pattern',
    summary:
      'The Somogyi effect is the idea that a night-time low causes a rebound. Most monitor studies find a true rebound rare, and eating for a low or lying on the sensor can leave the same trace. So Dawnline uses the name only for the shape, a low and then a rise, by a rule of its own. What matters for your clinician is the low.',
    findings: [
      [sources.somogyi1959, 'The origin of the name.'],
      [
        sources.choudhary2013,
        'In type 1 diabetes, mornings were lower after a low night, not higher.',
      ],
      [sources.huang2022, 'Found the same in people with type 2 diabetes on insulin.'],
      [
        sources.gonzalezVidal,
        'A low followed by a high does occur. The study does not show a cause.',
      ],
    ],
  };
}

export function referenceTopics(format: Format): ReferenceTopic[] {
  const { figure, glucose } = format;
  const bounds = ({ min, max }: { min: number; max: number }): string =>
    `${figure(min)} to ${glucose(max)}`;
  return [
    dawnTopic(format),
    somogyiTopic(),
    {
      title: 'Lows and the hypo threshold',
      summary: `A reading under ${glucose(LOW_MGDL)} is low, and one under ${figure(VERY_LOW_MGDL)} is very low. Dawnline reports even a single low reading, whatever the night’s label.`,
      findings: [
        [sources.ada, 'Sets both levels.'],
        [
          sources.battelino2023,
          'For trials, counts a low as an event once it has lasted 15 minutes.',
        ],
        [
          sources.mensh2013,
          'Lying on a sensor went with sudden drops. That is a caution, not a reason to dismiss a low.',
        ],
      ],
    },
    {
      title: 'Time in range',
      summary: `The usual range is ${figure(LOW_MGDL)} to ${glucose(HIGH_MGDL)}. Published goals are for whole days, so Dawnline sets none for a night.`,
      findings: [[sources.battelino2019, 'Sets the range, and the five bands in the report.']],
    },
    {
      title: 'Insufficient data',
      summary:
        'A night gets no label with under 70% coverage, a gap of 55 minutes or more, or no waking reading. These are Dawnline’s own rules for a single night.',
      findings: [[sources.battelino2019, 'Recommends 70% of readings over 14 days.']],
    },
    {
      title: 'Sleep window',
      summary: 'Dawnline follows your sleep, not a fixed block of the clock.',
      findings: [
        [
          sources.sleepWindow2023,
          'In 28 older adults, a fixed block missed a median of 57 minutes of sleep a night.',
        ],
      ],
    },
    {
      title: 'Tags and the dose week',
      summary:
        'Trends shows what went together in your own nights. It cannot show a cause, or the effect of a medicine.',
      findings: [
        [sources.gu2020, 'In 20 healthy adults, a late dinner raised glucose into sleep.'],
        [
          sources.turner2001,
          'In six men with type 1 diabetes, evening alcohol lowered glucose the next morning, not overnight.',
        ],
        [
          sources.tsalikian2005,
          'In young people with type 1 diabetes, afternoon exercise brought lower nights and more lows.',
        ],
        [
          sources.meier2012,
          'Long-acting GLP-1 medicines act more on fasting glucose than short-acting ones do.',
        ],
      ],
    },
    {
      title: 'Dawnline’s own choices',
      summary: [
        'No study sets these:',
        `• The default rise of ${glucose(DEFAULT_RISE_MGDL)}, and “No dawn pattern” for anything less.`,
        `• A rise threshold from ${bounds(SETTING_BOUNDS_MGDL.riseThreshold)}, and a hypo threshold from ${bounds(SETTING_BOUNDS_MGDL.hypoThreshold)}.`,
        '• A waking reading within 15 minutes, and a nadir at least 30 minutes before waking.',
        '• Joining sleep across breaks of up to 30 minutes, and calling under 3 hours a nap.',
        '• An evening from 17:00, and 60 g of carbohydrate after 20:00 as a late dinner.',
        '• The dawn score, five nights for a correlation, and two a side for a tag.',
      ].join('\n'),
      findings: [],
    },
  ];
}
