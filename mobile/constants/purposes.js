/** How each purpose of travel is shown. Its hint says which way it breaks a tie. */
export const PURPOSE_LOOKS = {
  business: {
    label: 'Business',
    hint: 'Close to the work',
    picture: require('../assets/purpose-business.webp'),
  },
  leisure: {
    label: 'Leisure',
    hint: 'Loved by its guests',
    picture: require('../assets/purpose-leisure.webp'),
  },
  both: {
    label: 'A bit of both',
    hint: 'Good value first',
    picture: require('../assets/purpose-both.webp'),
  },
};
