// The example project's feedback, as a writer's own spreadsheet would hold it.
export const EXAMPLE_CSV = `Draft,Chapter,Reader,Feedback,Tags,Priority,Status,Praise,My fix
Draft 1,1,Example Reader A,Ten pages of weather before anyone speaks.,pacing,high,done,,pacing (Draft 1): Open on the night of the frost. Fold the two market days into one.
Draft 1,1,Example Reader B,The frozen orchard is a beautiful opening.,setting,,,yes,
Draft 1,1,Example Reader C,I nearly gave up before the frost came.,pacing,,done,,
Draft 1,2,Example Reader D,Everyone explains the debt to people who already know of it.,dialogue,,done,,
Draft 1,2,Example Reader B,The two sisters sound alike.,dialogue,medium,done,,
Draft 1,3,Example Reader A,I could smell the cider house.,setting,,,yes,
Draft 1,3-4,Example Reader B,The two market days feel like the same scene.,pacing,,done,,
Draft 1,4,Example Reader D,I skimmed the second market day.,pacing,,done,,
Draft 1,4,Example Reader C,Why does the younger sister stay? She has the ticket.,motivation,high,,,
Draft 1,5,Example Reader A,Selling the land comes out of nowhere.,motivation,,,,
Draft 1,5,Example Reader D,The flood made me hold my breath.,setting,,,yes,
Draft 1,6,Example Reader B,I wanted to know whether the trees survive.,ending,,won't change,,
Draft 1,6,Example Reader C,Leaving the harvest open is exactly right.,ending,,,yes,
Draft 2,1,Example Reader A,It grips from the first line now.,pacing,,,yes,
Draft 2,2,Example Reader B,The quarrel in the kitchen rings true.,dialogue,,,yes,
Draft 2,3,Example Reader E,The cider house is the best place in the book.,setting,,,yes,
Draft 2,4,Example Reader C,I still don't see what keeps her there.,motivation,high,,,
Draft 2,4,Example Reader E,She burns the ticket and I never learn why.,motivation,,,,
Draft 2,5,Example Reader A,The sale needs one earlier hint.,motivation,medium,,,
Draft 2,5,Example Reader E,The flood is in March and then in May.,continuity,low,,,
Draft 2,6,Example Reader B,The last chapter rushes through a whole year.,pacing,medium,,,
`;
