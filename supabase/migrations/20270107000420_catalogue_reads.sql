-- What the app reads of the catalogue. Each function gives one JSON value, and anyone may call it.

create index destinations_on_maps on public.destinations
  using gist (public.globe_point(lat, lon)) where type <> 'city';

create function private.drawn_area(area public.destinations) returns jsonb
language sql immutable set search_path = ''
return jsonb_build_object('id', area.id, 'name', area.name, 'lat', area.lat, 'lon', area.lon,
  'polygon', coalesce(area.simple_polygon, area.polygon));

-- A city's popular areas, those with most hotels first. Null for an unknown city.
create function public.city_areas(city_id text) returns jsonb
language sql stable security definer set search_path = '' as $$
  select jsonb_build_object(
    'hotelCount', (
      select count(*) from public.hotels
      where public.globe_point(hotels.lat, hotels.lon)
          operator(extensions.<@) private.globe_box(city.lat, city.lon, city.radius_km)
        and extensions.cube_distance(public.globe_point(hotels.lat, hotels.lon), centre)
          <= public.globe_chord(city.radius_km)),
    'areas', (
      select coalesce(jsonb_agg(
        private.drawn_area(area) || jsonb_build_object('hotelCount', area.hotel_count)
        order by area.hotel_count desc, area.name), '[]')
      from public.destinations area where area.city_id = city.id and area.type = 'area'))
  from public.destinations city, public.globe_point(city.lat, city.lon) centre
  where city.id = city_areas.city_id and city.type = 'city'
$$;

-- What to draw on a map around a position: up to 40 areas and 40 places, within 100 km at most.
create function public.map_features(
  lat double precision, lon double precision, radius_km double precision
) returns jsonb
language sql stable security definer set search_path = '' as $$
  with map as (
    select public.globe_point(lat, lon) as centre, public.globe_chord(least(radius_km, 100)) as reach,
      -- The margin takes in areas that reach onto the map from a centre beyond it.
      private.globe_box(lat, lon, least(radius_km, 100) + 3) as bounds
  ), nearby as (
    select feature, feature.type, reach,
      extensions.cube_distance(public.globe_point(feature.lat, feature.lon), centre) as chord
    from map, public.destinations feature
    where feature.type <> 'city'
      and public.globe_point(feature.lat, feature.lon) operator(extensions.<@) bounds
  )
  select jsonb_build_object(
    'areas', array(
      select private.drawn_area(feature) from nearby where type = 'area' order by chord limit 40),
    'places', array(
      select jsonb_build_object('id', (feature).id, 'name', (feature).name,
        'kind', (feature).kind, 'lat', (feature).lat, 'lon', (feature).lon)
      from nearby where type = 'place' and chord <= reach
      -- The better known a place, the more languages have a name for it.
      order by (feature).kind = 'district', cardinality((feature).other_names) desc, chord
      limit 40))
$$;

-- A hotel with its room tips. Null for an unknown id, whatever text a link put there.
create function public.hotel_details(hotel_id text) returns jsonb
language sql stable set search_path = '' as $$
  select jsonb_build_object(
    'id', hotel.id::text, 'name', hotel.name, 'stars', hotel.stars,
    'lat', hotel.lat, 'lon', hotel.lon, 'address', hotel.address,
    'area', (select name from public.destinations where id = hotel.area_id),
    'city', (
      select jsonb_build_object('id', id, 'name', name, 'lat', lat, 'lon', lon)
      from public.destinations where id = hotel.city_id),
    'country', hotel.country, 'timeZone', hotel.time_zone, 'chainCode', hotel.chain_code,
    'amenities', hotel.amenities, 'photoUrls', hotel.photo_urls, 'reviewScore', hotel.review_score,
    'tips', array(
      select jsonb_build_object('id', tip.id::text, 'kind', tip.kind, 'roomLabel', tip.room_label,
        'reason', tip.reason, 'updatedAt', tip.updated_at)
      from public.room_tips tip where tip.hotel_id = hotel.id order by tip.kind desc, tip.id))
  from public.hotels hotel
  where hotel.id = substring(hotel_details.hotel_id from '^[0-9]{1,10}$')::bigint
$$;

revoke all on function private.drawn_area, public.city_areas, public.map_features,
  public.hotel_details from public, anon, authenticated;
grant execute on function public.city_areas, public.map_features, public.hotel_details
  to anon, authenticated, service_role;
