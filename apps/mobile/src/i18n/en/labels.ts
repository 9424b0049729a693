export default {
  tags: {
    career: 'Career',
    home: 'Home',
    money: 'Money',
    relationship: 'Relationship',
    health: 'Health',
    learning: 'Learning',
    startup: 'Startup',
    product: 'Product',
  },
  emotions: {
    calm: 'Calm',
    excited: 'Excited',
    hopeful: 'Hopeful',
    relieved: 'Relieved',
    proud: 'Proud',
    torn: 'Torn',
    anxious: 'Anxious',
    pressured: 'Pressured',
    sad: 'Sad',
    disappointed: 'Disappointed',
  },
};
