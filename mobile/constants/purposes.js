/** How each purpose of travel is shown. Its hint says which way it breaks a tie. */
export const PURPOSE_LOOKS = {
  business: {
    label: 'Business',
    hint: 'Close to where I need to be',
    picture: require('../assets/purpose-business.webp'),
  },
  leisure: {
    label: 'Leisure',
    hint: 'Somewhere that guests love',
    picture: require('../assets/purpose-leisure.webp'),
  },
  both: {
    label: 'A bit of both',
    hint: 'Good value, whatever the trip',
    picture: require('../assets/purpose-both.webp'),
  },
};
