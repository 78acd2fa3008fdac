# Rooms and the reason, under the amenity that the hotel must have. {top} is its top floor.
# Rooms to request end in 01 to 06 and rooms to avoid in 07 or above, so that tips never clash.
request:
  any:
    rooms {top}01–{top}04: Top floor, with balconies over the {courtyard|garden|rooftops}.
    rooms ending in 0{1-2}: Corner rooms, with windows on two sides for the same price.
    rooms 20{1-2}–206: Refitted most recently, with walk-in showers and better beds.
    room {2-3}05: The largest of its class, with space for a cot and a proper desk.
    a room facing the courtyard: Quiet enough to sleep with the window open.
    an upper floor on the east side: Morning sun, and an open view.
  pool:
    rooms 30{1-2}–304: They look over the pool, but sit above its noise.
  spa:
    a room near the spa lift: You can go down in a robe without crossing the lobby.
  step_free:
    rooms 10{1-2}–104: Level from the street, with wide doors and roll-in showers.
  pets:
    rooms 105 and 106: Next to the garden door, which helps with a dog.
avoid:
  any:
    rooms ending in 0{7-9}: They share a wall with the lift.
    rooms 11{0-2}–11{5-8}: They face the street, where deliveries start at {five|six}.
    room {2-3}1{0-4}: Its only window opens on to a light well.
    rooms ending in 1{5-9}: Smaller than the others at the same price, with no room for a case.
    rooms with a connecting door: The doors are thin, and voices carry.
  bar:
    rooms 21{0-1}–21{3-6}: Above the bar, which plays music until {midnight|one} at weekends.
  restaurant:
    rooms over the kitchen: The extractor fans run from early until late.
  gym:
    rooms under the gym: You hear the treadmills from six in the morning.
  parking:
    rooms beside the car park ramp: The gate rattles each time that it opens.
  wifi:
    rooms at the far end of the annexe: The Wi-Fi barely reaches them.
