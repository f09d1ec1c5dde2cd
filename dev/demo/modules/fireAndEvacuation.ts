import type { ModuleOutline } from './moduleOutline';

export const fireAndEvacuation: ModuleOutline = {
  title: 'Fire and evacuation',
  pictureId: 'fire-extinguisher',
  steps: [
    {
      id: 'prevent',
      pictureId: 'no-smoking',
      title: 'Stop fires before they start',
      body: 'Smoke only in the marked area. Keep rubbish and fuel away from heat. Get a hot work permit before you weld or grind.',
    },
    {
      id: 'exits',
      pictureId: 'exit',
      title: 'Know two ways out',
      body: 'Green signs show the exits. Find two ways out from where you work. Never block an exit or hold a fire door open.',
    },
    {
      id: 'alarm',
      pictureId: 'phone-call',
      title: 'If you see fire or smoke',
      body: 'Shout "Fire!" and raise the alarm. Move people away from danger. Call 000 and give the site address.',
    },
    {
      id: 'extinguisher',
      pictureId: 'fire-extinguisher',
      title: 'Fight only a small fire',
      body: 'Use an extinguisher only if you are trained and the exit is behind you. Pull the pin, aim at the base, squeeze and sweep. Never put water on an electrical, fuel or oil fire.',
    },
    {
      id: 'leave',
      pictureId: 'door',
      title: 'Leave straight away',
      body: 'Walk to the nearest safe exit. Leave your tools and bag. Use the stairs, not the lift. If there is smoke, stay low.',
    },
    {
      id: 'assemble',
      pictureId: 'assembly-point',
      title: 'Wait at the assembly point',
      body: 'Give your name to the warden. Tell them if anyone is missing. Do not go back in until the warden says it is safe.',
    },
  ],
  questions: [
    {
      stepId: 'exits',
      prompt: 'Which sign shows the way out?',
      options: [
        ['Exit', 'exit'],
        ['First aid', 'first-aid'],
        ['No entry', 'no-entry'],
        ['Warning', 'warning'],
      ],
    },
    {
      stepId: 'alarm',
      prompt: 'Which number do you call for a fire?',
      options: [['000'], ['111'], ['999']],
    },
    {
      stepId: 'extinguisher',
      prompt: 'What must you never put on an electrical fire?',
      options: [
        ['Water', 'bucket'],
        ['Dry powder', 'fire-extinguisher'],
      ],
    },
    {
      stepId: 'leave',
      prompt: 'The alarm sounds. What do you do first?',
      options: [
        ['Walk to the exit', 'walking'],
        ['Pack your tools', 'toolbox'],
        ['Finish your lunch', 'meal'],
      ],
    },
    {
      stepId: 'assemble',
      prompt: 'When can you go back in?',
      options: [
        ['When the warden says so', 'megaphone'],
        ['When the alarm stops', 'bell'],
        ['After 10 minutes', 'clock'],
      ],
    },
  ],
};
