import type { ModuleOutline } from './moduleOutline';

export const chemicalSafety: ModuleOutline = {
  title: 'Chemical safety',
  pictureId: 'chemical',
  steps: [
    {
      id: 'label',
      pictureId: 'label',
      title: 'Read the label first',
      body: 'A red diamond on a label means the chemical is hazardous. If a container has no label, do not use it. Tell your supervisor.',
    },
    {
      id: 'data-sheet',
      pictureId: 'document',
      title: 'Find the safety data sheet',
      body: 'Every hazardous chemical on site has a safety data sheet. It tells you the dangers, what to wear and the first aid. Ask your supervisor to explain it.',
    },
    {
      id: 'protection',
      pictureId: 'goggles',
      title: 'Cover your eyes, skin and lungs',
      body: 'Wear the gloves, goggles and respirator that the sheet lists. A dust mask does not stop fumes. Work with plenty of fresh air. Wash your hands before you eat.',
    },
    {
      id: 'storage',
      pictureId: 'drum',
      title: 'Store chemicals safely',
      body: 'Keep chemicals in a labelled container with the lid on. Never put them in a drink bottle. Never mix them: bleach and acid make a poisonous gas.',
    },
    {
      id: 'spill',
      pictureId: 'spill',
      title: 'If there is a spill',
      body: 'Keep people away and tell your supervisor. Use the spill kit only if you are trained. Never hose a chemical down a drain.',
    },
    {
      id: 'first-aid',
      pictureId: 'shower',
      title: 'If it gets on you',
      body: 'Rinse your eyes or skin with running water for at least 20 minutes. Call the Poisons Information Centre on 13 11 26. If someone collapses or cannot breathe, call 000.',
    },
  ],
  questions: [
    {
      stepId: 'label',
      prompt: 'A drum has no label. What do you do?',
      options: [
        ['Leave it and report it', 'talk'],
        ['Smell it', 'lungs'],
        ['Use a little', 'drum'],
      ],
    },
    {
      stepId: 'protection',
      prompt: 'What protects your eyes from a splash?',
      options: [
        ['Goggles', 'goggles'],
        ['Sunglasses', 'sunglasses'],
        ['Cap', 'cap'],
        ['Dust mask', 'face-mask'],
      ],
    },
    {
      stepId: 'storage',
      prompt: 'Can you keep a chemical in a drink bottle?',
      options: [
        ['No, never', 'thumbs-down'],
        ['Yes, for one day', 'thumbs-up'],
      ],
    },
    {
      stepId: 'spill',
      prompt: 'What do you do first at a spill?',
      options: [
        ['Keep people away', 'barrier'],
        ['Wash it down the drain', 'bucket'],
      ],
    },
    {
      stepId: 'first-aid',
      prompt: 'A chemical splashes in your eye. How long do you rinse?',
      options: [['At least 20 minutes'], ['1 minute'], ['Until it stops stinging']],
    },
  ],
};
