import type { ModuleOutline } from './moduleOutline';

export const manualHandling: ModuleOutline = {
  title: 'Manual handling',
  pictureId: 'box',
  steps: [
    {
      id: 'strain',
      pictureId: 'injury',
      title: 'Strains build up over time',
      body: 'Lifting, pushing and twisting can hurt your back and shoulders. Small loads hurt too, if you lift them all day. No weight is safe for everyone.',
    },
    {
      id: 'aids',
      pictureId: 'trolley',
      title: 'Let wheels do the work',
      body: 'Before you lift, look for a trolley, a pallet jack or a hoist. Push a trolley, do not pull it. Keep the load low so that you can see ahead.',
    },
    {
      id: 'path',
      pictureId: 'slippery',
      title: 'Check the load and your path',
      body: 'Check the weight before you lift. Look for sharp edges. Clear away cords, rubbish and spills. Know where you will put the load down.',
    },
    {
      id: 'lift',
      pictureId: 'safe-lifting',
      title: 'Keep the load close',
      body: 'Stand with your feet apart. Bend your knees and hips. Hold the load close to your waist. To turn, move your feet. Do not twist your back.',
    },
    {
      id: 'team',
      pictureId: 'people',
      title: 'Ask for help with big loads',
      body: 'If a load is long or awkward and no aid fits, lift it as a team. One person calls the lift. Lift and lower together.',
    },
    {
      id: 'pain',
      pictureId: 'talk',
      title: 'Report pain early',
      body: 'Swap tasks and take short breaks. If you feel pain, tingling or numbness, stop. Tell your supervisor the same day.',
    },
  ],
  questions: [
    {
      stepId: 'aids',
      prompt: 'What is the best way to move a heavy box?',
      options: [
        ['Use a trolley', 'trolley'],
        ['Carry it alone', 'strength'],
        ['Run with it', 'running'],
      ],
    },
    {
      stepId: 'path',
      prompt: 'There is a spill on your path. What do you do?',
      options: [
        ['Clean it up first', 'bucket'],
        ['Walk through it', 'walking'],
      ],
    },
    {
      stepId: 'lift',
      prompt: 'Where do you hold the load?',
      options: [['Close to your waist'], ['With your arms stretched out'], ['Above your head']],
    },
    {
      stepId: 'lift',
      prompt: 'How do you turn with a load?',
      options: [
        ['Move your feet', 'safety-boots'],
        ['Twist your back', 'injury'],
      ],
    },
    {
      stepId: 'pain',
      prompt: 'Your back starts to hurt. What do you do?',
      options: [
        ['Stop and tell your supervisor', 'talk'],
        ['Take a tablet and keep lifting', 'medicine'],
        ['Wait a week', 'calendar'],
      ],
    },
  ],
};
