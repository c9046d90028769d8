/** A comment, and the reply of the post's author if there is one. */
type Exchange = [comment: string, reply?: string];

export const ROUTE_EXCHANGES: Exchange[] = [
  ['How is the surface at the moment?', 'Clean and dry, apart from a damp patch under the trees.'],
  ['Saving this one for the weekend.'],
  ['Is there fuel on the way?', 'Yes, about halfway. It takes cards.'],
  ['That middle section is one of the best around here.'],
  [
    'Would it suit someone in their first season?',
    'Definitely. Go early and take your time in the hairpins.',
  ],
  ['Tell me next time and I will come along!', 'Deal. Saturday?'],
  ['Rode it the other way round last month. Just as good.'],
  ['Much traffic?', 'Two tractors and a cyclist.'],
  ['Followed your line yesterday. Thank you!', 'Glad you liked it!'],
  ['Any good coffee on this one?', 'The hut just below the top. Ask for the plum cake.'],
  ['I always forget how good that descent is.'],
];

export const PHOTO_EXCHANGES: Exchange[] = [
  ['What a view.'],
  ['That light!', 'It lasted about five minutes.'],
  ['This belongs on a wall.'],
  ['And here I am at my desk.', 'Somebody has to be.'],
  ['Beautiful. I need to get up there again.'],
];
