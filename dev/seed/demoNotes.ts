// The notes of the demo accounts, by handle.
import type { NoteContent } from '../../src/domain/favorite/favorite';

export const DEMO_NOTES: Record<string, NoteContent[]> = {
  mina: [
    {
      title: 'Birds seen this year',
      bodyMarkdown:
        '1. Arctic tern, at the **north pier**\n2. Oystercatcher\n3. Sanderling\n---\nStill looking for a puffin.',
    },
    {
      title: 'Saturday at the coast',
      bodyMarkdown:
        'Train at **8:40** from platform 2\n- [x] Buy tickets\n- [ ] Pack the thermos\n- [ ] Check the tide table\n\n# Lunch\n- Fish stall by the harbour\n- おにぎり from home',
    },
    {
      title: 'Dad’s gyoza',
      bodyMarkdown:
        '# Filling\n- Half a cabbage, salted and squeezed\n- 300 g pork\n- Ginger, garlic, sesame oil\n\n# Pan\n1. Fry until golden\n2. Add water and cover for **4 minutes**\n\n#recipes',
    },
  ],
  arjun: [
    {
      title: 'Dal for Lucía',
      bodyMarkdown:
        '# Ingredients\n- 200 g red lentils\n- 1 onion\n- Cumin and turmeric\n\n# Method\n1. Simmer the lentils for **20 minutes**\n2. Fry the onion with the spices\n3. Stir it all together',
    },
  ],
  lucia: [
    {
      title: 'Second interview',
      bodyMarkdown:
        '**Tuesday at 10:00**\n- [x] Confirm the time\n- [ ] Print the portfolio\n- [ ] Prepare three questions',
    },
  ],
};
