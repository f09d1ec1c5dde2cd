import type { ModuleOutline } from './moduleOutline';

export const siteInduction: ModuleOutline = {
  title: 'Site induction',
  pictureId: 'safety-vest',
  steps: [
    {
      id: 'sign-in',
      pictureId: 'clipboard',
      title: 'Sign in every day',
      body: 'Sign in when you arrive. Sign out when you leave. In an emergency, we use this list to check that everyone is safe.',
    },
    {
      id: 'safety-gear',
      pictureId: 'hard-hat',
      title: 'Wear your safety gear',
      body: 'Wear a hard hat, a hi-vis vest and safety boots at all times. Blue signs show when you need more, like eye or ear protection. Replace damaged gear straight away.',
    },
    {
      id: 'vehicles',
      pictureId: 'forklift',
      title: 'Keep clear of moving machines',
      body: 'Drivers cannot always see you. Stay on the marked walkway. Wait until the driver stops and waves you through. Never walk under a lifted load.',
    },
    {
      id: 'heat',
      pictureId: 'drinking-water',
      title: 'Look after yourself in the heat',
      body: 'Drink water often, before you feel thirsty. Take your breaks in the shade. If you feel dizzy or sick, stop work and tell someone.',
    },
    {
      id: 'speak-up',
      pictureId: 'raise-hand',
      title: 'Stop if it is not safe',
      body: 'You have the right to stop unsafe work. Tell your supervisor about every hazard, injury and near miss straight away. You cannot be punished for speaking up.',
    },
    {
      id: 'emergency',
      pictureId: 'assembly-point',
      title: 'When the alarm sounds',
      body: 'Stop work and walk to the assembly point. Look for this green sign. Stay there until the warden says you can go. If a life is in danger, call 000.',
    },
  ],
  questions: [
    {
      stepId: 'safety-gear',
      prompt: 'What must you wear on your feet on site?',
      options: [
        ['Safety boots', 'safety-boots'],
        ['Runners', 'runners'],
        ['Thongs', 'thongs'],
        ['Dress shoes', 'dress-shoes'],
      ],
    },
    {
      stepId: 'safety-gear',
      prompt: 'What must you wear on your head?',
      options: [
        ['Hard hat', 'hard-hat'],
        ['Cap', 'cap'],
        ['Sun hat', 'sun-hat'],
        ['Headphones', 'headphones'],
      ],
    },
    {
      stepId: 'vehicles',
      prompt: 'A forklift is coming. What do you do?',
      options: [
        ['Wait for the driver to stop', 'stop'],
        ['Run across in front', 'running'],
      ],
    },
    {
      stepId: 'speak-up',
      prompt: 'You see a hazard. When do you tell your supervisor?',
      options: [['Straight away'], ['At the end of the week'], ['Only if someone is hurt']],
    },
    {
      stepId: 'emergency',
      prompt: 'The alarm sounds. Where do you go?',
      options: [
        ['Assembly point', 'assembly-point'],
        ['Lunch room', 'meal'],
        ['Car park', 'ute'],
        ['Toilets', 'toilet'],
      ],
    },
  ],
};
