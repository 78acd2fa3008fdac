import { groupRooms } from '@roomwren/rules/rooms';

/** Groups `names`, and returns each group as its sorted indexes into `names`. */
export const getGroupIndexes = (...names) =>
  groupRooms(names)
    .map((group) => group.names.map((name) => names.indexOf(name)).sort())
    .sort();
