export interface SafetyArticle {
  id: 'ams' | 'hace' | 'hape' | 'descent' | 'rescue';
  title: string;
  order: number;
  /** What the card says before it is opened. */
  summary: string;
  /** A block quote is drawn as a warning. */
  bodyMarkdown: string;
}

/** Any one of these is reason enough. */
export const DESCEND_NOW_SIGNS = [
  'Unable to walk a straight line',
  'Confused, drowsy or acting oddly',
  'Breathless at rest',
  'Blue-lipped or coughing pink froth',
  'Suddenly much weaker at walking, with a dry cough or tight chest',
];

export const DESCEND_NOW_ACTION =
  'Go down 1,000 m, never alone. Do not wait for morning or for a helicopter.';

export const SAFETY_CAVEAT =
  'This is general guidance, and no clinician has reviewed it. If in doubt, go down.';

const ONLY_DESCENT = 'Drugs, oxygen and pressure bags only buy time. You still have to go down.';

/** On each card that sends someone down, since a reader in a hurry opens only one. */
const WAY_DOWN = 'From Thorong High Camp, go back down towards Manang, not over the pass.';

export const SAFETY_ARTICLES: readonly SafetyArticle[] = [
  {
    id: 'ams',
    title: 'AMS',
    order: 1,
    summary: 'Acute mountain sickness: headache with nausea, tiredness or dizziness. Go no higher.',
    bodyMarkdown: `
> **Unsteady, confused, drowsy or breathless at rest? Descend now.** That is no longer AMS, but HACE or HAPE.

## Signs of acute mountain sickness

A **headache**, together with any of these:

- Feeling sick
- Little appetite
- Tiredness
- Dizziness

It strikes above about 2,500 m, most often 6 to 12 hours after you have climbed. Fit people get it too.

## What to do

1. **Go no higher.** Stay where you are and rest.
2. **Descend** if it gets worse, or if 24 hours pass and it is no better.

Making yourself drink more will not keep it away.
`,
  },
  {
    id: 'hace',
    title: 'HACE',
    order: 2,
    summary: 'Swelling of the brain: unsteady, confused or drowsy. Descend at once.',
    bodyMarkdown: `
> **Descend at once.** HACE, swelling of the brain, can kill within 24 hours.

## Signs

- **Unsteady on their feet.** Ask them to walk along a line, heel to toe: they cannot.
- Confusion
- Behaving out of character
- Drowsiness

## What to do

1. **Go down 1,000 m, or until they are well.** Do not wait for morning or for a helicopter. ${WAY_DOWN}
2. Never let them go alone.
3. Decide for them. They are in no state to judge.
4. Give oxygen if you have any.

${ONLY_DESCENT}
`,
  },
  {
    id: 'hape',
    title: 'HAPE',
    order: 3,
    summary: 'Fluid in the lungs: suddenly weak, coughing or breathless. Descend at once.',
    bodyMarkdown: `
> **Descend at once.** With HAPE, fluid in the lungs, the early signs are reason enough.

## Early signs

- **Suddenly much weaker at walking**
- A dry cough
- A tight chest

## Later signs

- **Breathless at rest**
- Blue lips
- Coughing up pink froth

It often starts in the night, and there may have been no AMS first.

## What to do

1. **Go down about 1,000 m.** Do not wait for morning or for a helicopter. ${WAY_DOWN}
2. Carry them if you can.
3. Keep them warm.
4. Give oxygen if you have any.

${ONLY_DESCENT}
`,
  },
  {
    id: 'descent',
    title: 'Descent rules',
    order: 4,
    summary: 'When to go down, how far, and which way from Thorong High Camp.',
    bodyMarkdown: `
> **With signs of HACE or HAPE, descend now.** ${DESCEND_NOW_ACTION}

## With AMS

- Never move up to sleep while you have symptoms.
- Descend if they get worse, or are no better after 24 hours.

## From Thorong High Camp

**Go back the way you came.** Muktinath is lower too, but to reach it you must climb the pass, at 5,416 m.

- Phedi: 300 to 475 m lower
- Yak Kharka: about 800 m lower
- Manang: about 1,300 m lower

## Going up

- Above 3,000 m, sleep no more than 500 m higher than the night before.
- Take a rest day every 3 to 4 days.

${ONLY_DESCENT}
`,
  },
  {
    id: 'rescue',
    title: 'Rescue steps',
    order: 5,
    summary: 'How to get help, with your position to read out.',
    bodyMarkdown: `
1. **Start down now,** and arrange help on the way. A pony or a porter can carry someone who cannot walk. ${WAY_DOWN}
2. **Tell your guide and the lodge owner.** They can contact helicopter operators and know where one can land. A police post has a radio.
3. **Ring your insurer's 24-hour line** to have a flight approved, and write down the case number. Otherwise operators ask to be paid first.
4. **Be ready to give:**
   - Name, passport number and policy number
   - Place, coordinates and altitude
   - The symptoms, and when they started
   - A number to ring you back on
5. **A helicopter needs daylight and clear weather.** Find flat ground, remove anything loose, and keep well back.

## If you cannot call

Try a lodge's Wi-Fi, which sometimes works when calls do not. Between Yak Kharka and Muktinath, count on having no signal.

## Where there is medical aid

- **Manang:** the Himalayan Rescue Association's post, open only in spring and autumn
- **Muktinath:** an altitude treatment centre at the temple
- **Jomsom:** the hospital

Do not count on any at Phedi, High Camp, Tilicho, Annapurna Base Camp or Mardi.
`,
  },
];
