import type { ModuleOutline } from './moduleOutline';

export const workingAtHeights: ModuleOutline = {
  title: 'Working at heights',
  pictureId: 'ladder',
  steps: [
    {
      id: 'falls',
      pictureId: 'falling',
      title: 'Any fall can kill',
      body: 'Even a fall from a low ladder can kill. Work from the ground when you can. Construction work where you could fall more than 2 metres needs a safe work method statement. Read it before you start.',
    },
    {
      id: 'ladder-angle',
      pictureId: 'ladder',
      title: 'Use the 4 to 1 ladder rule',
      body: 'For every 4 metres up, put the feet 1 metre out from the wall. The top must reach 1 metre past the landing. Stand it on firm, level ground and tie it off.',
    },
    {
      id: 'contact',
      pictureId: 'worker',
      title: 'Keep three points of contact',
      body: 'Face the ladder when you climb. Always hold on with two hands and one foot, or two feet and one hand. Carry tools on a belt.',
    },
    {
      id: 'scaffold',
      pictureId: 'scaffold',
      title: 'Check the scaffold tag',
      body: 'Read the tag before you climb. If the tag is missing or says do not use, stay off. Never take out a rail or a plank. Ask the scaffolder.',
    },
    {
      id: 'harness',
      pictureId: 'harness',
      title: 'Check your harness every time',
      body: 'Use a harness only if you are trained. Before each use, look for cuts, burns and bent buckles. Clip on to an approved anchor point. Never work alone in a harness.',
    },
    {
      id: 'objects',
      pictureId: 'falling-objects',
      title: 'Protect the people below',
      body: 'Tie off your tools. Keep materials back from the edge. Put a barrier around the area below you.',
    },
    {
      id: 'weather',
      pictureId: 'storm',
      title: 'Watch the weather and wires',
      body: 'Come down in strong wind, heavy rain or lightning. Look up for power lines before you move a ladder. Never use a metal ladder near electricity.',
    },
  ],
  questions: [
    {
      stepId: 'ladder-angle',
      prompt: 'A ladder rests 4 metres up a wall. How far out are its feet?',
      options: [['1 metre'], ['2 metres'], ['4 metres']],
    },
    {
      stepId: 'contact',
      prompt: 'How do you carry tools up a ladder?',
      options: [
        ['On a belt', 'tools'],
        ['In one hand', 'hammer'],
        ['In a box under one arm', 'box'],
      ],
    },
    {
      stepId: 'scaffold',
      prompt: 'A scaffold has no tag. What do you do?',
      options: [
        ['Stay off it', 'no-entry'],
        ['Climb it slowly', 'scaffold'],
      ],
    },
    {
      stepId: 'harness',
      prompt: 'When do you check your harness?',
      options: [
        ['Before each use', 'magnifier'],
        ['Once a month', 'calendar'],
        ['Only after a fall', 'falling'],
      ],
    },
    {
      stepId: 'weather',
      prompt: 'Which weather means you must come down at once?',
      options: [
        ['Lightning', 'storm'],
        ['Mild sun', 'sun'],
      ],
    },
  ],
};
