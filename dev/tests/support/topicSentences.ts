export const VOLCANO_SENTENCES = [
  'A volcano is an opening in the crust through which magma escapes.',
  'Magma rises toward the crater because it is lighter than solid rock.',
  'Basalt is a dark lava that flows easily down the volcano.',
  'Gas trapped in sticky magma makes an eruption explosive.',
  'An explosive eruption throws ash high above the crater.',
  'A caldera forms when the magma chamber empties and collapses.',
  'Small earthquakes under a volcano often precede an eruption.',
  'Cooled lava and ash weather into fertile soil.',
];

export const BEE_SENTENCES = [
  'A honeybee colony has one queen and thousands of workers.',
  'Workers collect nectar and pollen from flowers near the hive.',
  'The waggle dance tells other workers where the nectar is.',
  'Honey keeps for years because the colony dries the nectar.',
  'Royal jelly is the food that turns a larva into a queen.',
  'A crowded hive sends out a swarm with the old queen.',
  'Varroa mites weaken the colony by feeding on each larva.',
  'In winter the workers cluster around the queen and eat honey.',
];

export const LOAN_SENTENCES = [
  'A mortgage is a loan that uses the house as collateral.',
  'The lender charges interest on the unpaid principal.',
  'Amortization is the gradual repayment of the principal.',
  'Early payments on a mortgage consist mostly of interest.',
  'A larger deposit lowers the risk for the lender.',
  'Refinancing replaces the loan with one at a lower interest rate.',
  'Foreclosure lets the lender sell the collateral after missed payments.',
  'Inflation shrinks the real burden of a fixed mortgage.',
];
