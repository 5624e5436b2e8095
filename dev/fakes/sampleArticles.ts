import type { Article } from '@sighting/core';

/** Written for this project, newest first. Their addresses lead nowhere. */
export const SAMPLE_ARTICLES: Article[] = [
  {
    id: 'sixteen-sunrises',
    kind: 'blog',
    title: 'Sixteen sunrises to start the year',
    publishedAt: '2027-01-01T15:00:00.000Z',
    originalUrl: 'https://articles.example/sixteen-sunrises',
    blocks: [
      {
        type: 'image',
        url: 'https://pictures.example/sunrise',
        alt: 'The Sun rising over the curved edge of the Earth',
        caption: 'From orbit, dawn is a thin band of orange and blue.',
        credit: 'Illustration',
      },
      {
        type: 'paragraph',
        text: 'The station circles the Earth in about 93 minutes, so its crew can see the Sun rise up to sixteen times a day.',
      },
      { type: 'heading', text: 'Which midnight counts?' },
      {
        type: 'paragraph',
        text: 'Daylight is no use as a clock up there. The station keeps Coordinated Universal Time, so the new year arrives on board just as it does in London.',
      },
    ],
  },
  {
    id: 'how-to-spot-the-station',
    kind: 'resource',
    title: 'How to tell the station from a plane',
    publishedAt: '2026-12-30T18:30:00.000Z',
    originalUrl: 'https://articles.example/how-to-spot-the-station',
    blocks: [
      {
        type: 'paragraph',
        text: 'The station looks like a very bright star that glides across the sky in a few minutes. It makes no sound and never blinks.',
      },
      {
        type: 'image',
        url: 'https://pictures.example/night',
        alt: 'A scene at night',
        caption: 'The station shines by reflected sunlight while the ground below is dark.',
        credit: 'Illustration',
      },
      { type: 'heading', text: 'Three steps' },
      {
        type: 'list',
        ordered: true,
        items: [
          'Go out five minutes early, and stand away from street lights.',
          'Face the direction in which the station will appear.',
          'Look for a steady white light. A fist at arm’s length covers about 10° of sky.',
        ],
      },
      {
        type: 'paragraph',
        text: 'If it reddens and fades in mid-sky, you have just watched it fly into the Earth’s shadow.',
      },
    ],
  },
  {
    id: 'aurora-from-above',
    kind: 'blog',
    title: 'The aurora, seen from above',
    publishedAt: '2026-12-28T14:10:00.000Z',
    originalUrl: 'https://articles.example/aurora-from-above',
    blocks: [
      {
        type: 'image',
        url: 'https://pictures.example/aurora',
        alt: 'Green light above the night side of the Earth',
        caption: 'Most of the aurora’s light comes from below the station’s orbit.',
        credit: 'Illustration',
      },
      {
        type: 'paragraph',
        text: 'At about 420 km up, the station flies higher than most of the aurora. Its crew looks down on the curtains of light that the rest of us look up at.',
      },
      { type: 'heading', text: 'What the colours mean' },
      {
        type: 'list',
        ordered: false,
        items: [
          'Green is oxygen, from about 100 km up.',
          'Red is oxygen too, in the thinner air above 200 km.',
          'Blue and pink come from nitrogen.',
        ],
      },
    ],
  },
  {
    id: 'why-reboosts-move-sightings',
    kind: 'resource',
    title: 'Why the station needs a push now and then',
    publishedAt: '2026-12-26T16:45:00.000Z',
    originalUrl: 'https://articles.example/why-reboosts-move-sightings',
    blocks: [
      {
        type: 'paragraph',
        text: 'Even at the station’s height there is a trace of air, and its drag slowly lowers the orbit. About once a month, engines fire to raise it again.',
      },
      {
        type: 'paragraph',
        text: 'Such a reboost adds only a metre or two a second. But a higher orbit takes longer to go round, and within days the station runs minutes behind its old timetable.',
      },
    ],
  },
  {
    id: 'station-in-numbers',
    kind: 'resource',
    title: 'The station in numbers',
    publishedAt: '2026-12-23T12:00:00.000Z',
    originalUrl: 'https://articles.example/station-in-numbers',
    blocks: [
      {
        type: 'image',
        url: 'https://pictures.example/station',
        alt: 'The station with its solar arrays spread',
        caption: null,
        credit: 'Illustration',
      },
      {
        type: 'paragraph',
        text: 'The largest structure ever built in space went up piece by piece, starting in 1998. People have lived on it without a break since November 2000.',
      },
      {
        type: 'list',
        ordered: false,
        items: [
          '109 metres from end to end',
          'More than 400 tonnes',
          'About 27,600 km an hour',
          'An orbit tilted 51.6° to the equator',
        ],
      },
    ],
  },
  {
    id: 'water-goes-round',
    kind: 'blog',
    title: 'Where the crew’s water comes from',
    publishedAt: '2026-12-21T17:20:00.000Z',
    originalUrl: 'https://articles.example/water-goes-round',
    blocks: [
      {
        type: 'paragraph',
        text: 'Water is heavy and costly to launch, so the station uses it again and again. Moisture from breath and sweat is drawn out of the cabin air, and urine is distilled.',
      },
      {
        type: 'paragraph',
        text: 'After filtering and testing it goes back into the drinking supply. Some is split by electricity to make the oxygen that the crew breathes.',
      },
    ],
  },
];
