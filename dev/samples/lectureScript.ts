import type { LectureScript } from './script';
import { drawAbsorptionChart, drawMassChart, drawRateChart } from './slides/charts';
import {
  drawCalvinCycle,
  drawChloroplast,
  drawLightReactions,
  drawTwoStages,
} from './slides/diagrams';
import { drawBulletSlide, drawTitleSlide } from './slides/textSlides';

const TITLE = 'How Photosynthesis Works';

const OXYGEN_SLIDE = {
  title: 'Oxygen comes from water',
  bullets: [
    'Give algae water made with heavy oxygen',
    'The gas that they release is heavy too',
    'Label the carbon dioxide, and it is not',
    'Two water molecules yield four electrons',
  ],
};

const RUBISCO_SLIDE = {
  title: 'The trouble with rubisco',
  bullets: [
    'Slow: about three reactions a second',
    'Often grabs oxygen by mistake',
    'Photorespiration wastes fixed carbon',
    'Heat makes the mistake more likely',
  ],
};

const ADAPTATION_SLIDE = {
  title: 'Coping with heat and drought',
  bullets: [
    'Wheat and rice fix carbon directly',
    'Maize pumps carbon into inner cells',
    'A cactus collects carbon at night',
    'Each strategy has an energy cost',
  ],
};

const REVIEW_SLIDE = {
  title: 'What to remember',
  bullets: [
    'Plants are built mostly from air',
    'Light reactions split water, store energy',
    'The Calvin cycle turns carbon into sugar',
    'The scarcest input sets the rate',
  ],
};

export const lectureScript: LectureScript = {
  title: TITLE,
  voice: 'rms',
  // Minutes are rounded up, so the lecture bills as exactly ten.
  durationSec: 598,
  chapters: [
    {
      title: 'A tree made of air',
      scenes: [
        {
          svg: drawTitleSlide(
            ['How Photosynthesis', 'Works'],
            'From sunlight to sugar in ten minutes',
          ),
          narration: `Photosynthesis is the process that plants use to turn light, water and
            carbon dioxide into sugar. It feeds almost every living thing, and it made the oxygen
            that you are breathing. Even coal and oil are stores of sunlight that was captured
            millions of years ago. Today we will follow the energy from a ray of sunlight to a
            molecule of sugar.`,
        },
        {
          svg: drawMassChart(),
          narration: `An acorn weighs a few grams, and an oak tree weighs several tons. Where does
            all that material come from? Most people guess the soil, but minerals make up only one
            percent of dry wood. In the seventeenth century, a willow was grown in a pot of
            weighed soil for five years. The tree gained about 74 kilograms, while the soil lost
            less than 60 grams. Half of the wood is carbon, and most of the rest is oxygen. Both
            arrive through the leaves as carbon dioxide. So a tree is built mostly out of air.`,
        },
        {
          svg: drawTwoStages(),
          narration: `Plants make sugar in two linked stages. Overall, six molecules of carbon
            dioxide and six of water become one molecule of glucose and six of oxygen. The light
            reactions capture the energy of sunlight and store it in two carrier molecules, called
            ATP and NADPH. ATP supplies the energy for a reaction, and NADPH supplies the
            electrons. The Calvin cycle then spends that energy to turn carbon dioxide into sugar.
            Think of the first stage as charging a battery, and the second as the factory that
            runs on it. Neither stage can keep going for long without the other.`,
        },
      ],
    },
    {
      title: 'Chloroplasts and pigments',
      scenes: [
        {
          svg: drawChloroplast(),
          narration: `A chloroplast is the compartment of a plant cell where photosynthesis takes
            place. A single leaf cell holds several dozen of them. Each chloroplast is wrapped in
            an envelope of two membranes, which controls what goes in and out. Thylakoids are flat
            membrane sacs inside the chloroplast, stacked like coins. The light reactions happen
            in those membranes, and stacking gives them an enormous surface. The stroma is the
            fluid around the stacks, and the Calvin cycle runs there. Chloroplasts carry their own
            genes, because they descend from bacteria that once lived freely. They still multiply
            by dividing in two, just as bacteria do.`,
        },
        {
          svg: drawAbsorptionChart(),
          narration: `Chlorophyll is the pigment that absorbs light for photosynthesis. This chart
            shows how strongly it absorbs each color. Chlorophyll absorbs blue light most
            strongly, with a peak near 430 nanometers. A second peak lies in the red, near 662
            nanometers. This is why the lamps in indoor farms often mix red and blue light, and
            look purple. Look at the dip in the middle. Leaves look green because chlorophyll
            absorbs little green light, so more of it is reflected. A photon of blue light carries
            more energy than a red one, but the leaf loses the extra as heat. Helper pigments
            called carotenoids widen the range, and you see them when leaves turn yellow in
            autumn.`,
        },
      ],
    },
    {
      title: 'The light reactions',
      scenes: [
        {
          svg: drawLightReactions(),
          narration: `Now follow one electron across the thylakoid membrane. A photosystem is a
            cluster of pigments and proteins that works like an antenna for light. Hundreds of
            chlorophyll molecules pass their energy to one reaction center. Light strikes
            photosystem two and lifts the electron to a higher energy level. The electron passes
            down a chain of proteins, which use its energy to pump protons into the thylakoid.
            Photosystem one boosts the electron with a second photon and hands it to NADPH. The
            photosystems were numbered in the order of their discovery, which is why number two
            comes first. Meanwhile the protons pile up like water behind a dam. ATP synthase is
            the enzyme that makes ATP as those protons flow back out. It really does spin, like a
            tiny turbine. Many weed killers work by blocking this chain of electrons, so the plant
            starves in full sunlight.`,
        },
        {
          svg: drawBulletSlide(OXYGEN_SLIDE, 2),
          narration: `Photosystem two replaces its lost electrons by splitting water. Water is a
            very stable molecule, and a cluster of four manganese atoms is needed to pull it
            apart. The oxygen that plants release comes from water, and not from carbon dioxide.
            We know this from an experiment in 1941, in which algae were given water made with a
            heavy form of oxygen. The gas that bubbled out was heavy too.`,
        },
        {
          svg: drawBulletSlide(OXYGEN_SLIDE, 4),
          narration: `When the heavy oxygen was put in the carbon dioxide instead, the gas was
            ordinary. Splitting two water molecules yields four electrons and one molecule of
            oxygen. For the plant, the oxygen in our atmosphere is simply a leftover. That
            leftover began to build up more than two billion years ago, and it made animal life
            possible.`,
        },
      ],
    },
    {
      title: 'The Calvin cycle',
      scenes: [
        {
          svg: drawCalvinCycle(),
          narration: `The Calvin cycle builds sugar in three steps, called fixation, reduction and
            regeneration. The steps were mapped by feeding radioactive carbon to algae and
            checking where it had gone a few seconds later. Carbon fixation is the step that
            attaches carbon dioxide to an organic molecule. Rubisco is the enzyme that pulls that
            carbon out of the air. In the reduction step, ATP and NADPH turn the product into a
            sugar with three carbon atoms. Regeneration then rebuilds the starting molecule, so
            the cycle can turn again. Three turns of the cycle produce one sugar molecule, at a
            cost of nine ATP and six NADPH. The plant links these small sugars into sucrose for
            transport, starch for storage and cellulose for its cell walls. The cycle needs no
            light itself, but it stops at night because its energy supply runs out.`,
        },
        {
          svg: drawBulletSlide(RUBISCO_SLIDE, 1),
          narration: `Rubisco is surprisingly slow, and handles only about three reactions a
            second. Plants make up for this with quantity, so rubisco is probably the most
            abundant protein on Earth.`,
        },
        {
          svg: drawBulletSlide(RUBISCO_SLIDE, 4),
          narration: `It also makes mistakes, because it evolved when the air held almost no
            oxygen. Photorespiration is the wasteful process that starts when rubisco grabs oxygen
            instead of carbon dioxide. On a hot day, photorespiration can cost a plant a quarter
            of the carbon that it has fixed. Researchers are trying to breed crops that avoid this
            loss, because it would raise harvests without more land.`,
        },
      ],
    },
    {
      title: 'Limiting factors',
      scenes: [
        {
          svg: drawRateChart(),
          narration: `A limiting factor is the input in shortest supply, which sets the rate of
            the whole process. For photosynthesis, the main limiting factors are light, carbon
            dioxide and temperature. In dim light, doubling the light roughly doubles the rate.
            Then the curve flattens, and past this point more light does nothing. Add carbon
            dioxide, and the curve climbs to a higher plateau. That is why tomato growers pipe
            carbon dioxide into their greenhouses. Warmth helps too, but above about 35 degrees
            Celsius the rate falls in most crops. You can measure the rate at home, by counting
            the bubbles from a piece of pond weed as you move a lamp closer.`,
        },
        {
          svg: drawBulletSlide(ADAPTATION_SLIDE, 4),
          narration: `Stomata are the pores that let carbon dioxide into a leaf, and they also let
            water escape. Wheat and rice close their stomata in dry heat, and so they run short of
            carbon. Maize and sugar cane pump carbon dioxide into inner cells, where rubisco meets
            little oxygen. A cactus opens its stomata only at night and stores the carbon as an
            acid until morning. Both tricks cost extra energy, so they pay off only in hot or dry
            places. Even the best crops store only a few percent of the sunlight that falls on
            them.`,
        },
      ],
    },
    {
      title: 'Review',
      scenes: [
        {
          svg: drawBulletSlide(REVIEW_SLIDE, 4),
          narration: `Here are the four ideas to remember. Plants get most of their mass from
            carbon dioxide in the air. The light reactions split water, release oxygen and store
            energy as ATP and NADPH. The Calvin cycle spends that energy to build sugar. And
            whichever input is scarcest sets the rate. Before the next class, try to explain why a
            plant in a sealed jar stops growing even in bright light. Next time we will see how
            cells get the energy back out, in respiration.`,
        },
      ],
    },
  ],
};
