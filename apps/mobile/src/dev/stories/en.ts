import type { Stories } from './story';

export default {
  move: {
    title: 'Move to Lisbon',
    options: ['Move this autumn', 'Stay another year'],
    rationale: 'The lease ends, and my work can come with me.',
    expectedOutcome: 'By now it feels like home, and I have two real friends.',
    letter:
      'The boxes are packed and I am more afraid than I told anyone. If it has been lonely, be gentle with me. If not, go and watch the river tonight. You wanted this for years.',
  },
  course: {
    title: 'Take the evening ceramics course',
    options: ['Sign up', 'Wait for spring'],
    rationale: 'I need one evening away from screens.',
    expectedOutcome: 'I go every week.',
  },
  offer: {
    title: 'Turn down the manager role',
    options: ['Stay hands-on', 'Take the role'],
    rationale: 'I like making things more than meetings.',
    expectedOutcome: 'No envy when someone else gets it.',
    letter: 'You said no with a steady voice. Remember why: you wanted your mornings back. Did you use them?',
  },
  car: {
    title: 'Sell the car',
    options: ['Sell it', 'Keep it for weekends'],
    rationale: 'It stands still six days a week.',
    expectedOutcome: 'I miss it twice a month at most.',
  },
  shares: {
    title: 'Buy the shares everyone talks about',
    options: ['Buy now', 'Keep the index fund'],
    rationale: 'Three friends have already doubled their money.',
    expectedOutcome: 'Up by a fifth.',
    letter: 'I am sure about this one. Book the trip.',
    review: {
      actualOutcome: 'Down by a third, and I checked the price every hour.',
      lesson: 'Wait a week when the reason is that others did it.',
    },
  },
  week: {
    title: 'Ask for a four-day week',
    options: ['Ask', 'Say nothing'],
    rationale: 'I am tired in a way that weekends do not fix.',
    expectedOutcome: 'They say no, and it is awkward.',
    letter: 'Whatever they said, I am proud that you asked.',
    review: {
      actualOutcome: 'They said yes in ten minutes.',
      lesson: 'Ask sooner.',
    },
  },
  dog: {
    title: 'Adopt Miso',
    options: ['Adopt her', 'Foster first'],
    rationale: 'I work from home, and she chose me.',
    expectedOutcome: 'Less sleep, more walks.',
    review: {
      actualOutcome: 'Exactly that, and one sofa fewer.',
      lesson: 'Arrange a sitter before I need one.',
    },
  },
} satisfies Stories;
