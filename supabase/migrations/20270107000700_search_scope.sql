-- What a search covers: its destination, its hotels, and the sources that sell them.

-- A point looks within 10 km, or within 50 km where that holds fewer than 20 hotels.
create function private.reach_around(lat double precision, lon double precision) returns jsonb
language plpgsql stable set search_path = '' as $$
declare
  centre constant extensions.cube := public.globe_point(lat, lon);
  widened boolean;
begin
  select count(*) < 20 into widened
  from (
    select public.globe_point(hotel.lat, hotel.lon) operator(extensions.<->) centre as chord
    from public.hotels hotel order by chord limit 20
  ) nearest
  where chord <= public.globe_chord(10);

  return jsonb_build_object(
    'centres', jsonb_build_array(jsonb_build_object('lat', lat, 'lon', lon)),
    'radiusKm', case when widened then 50 else 10 end,
    'widened', widened);
end $$;

create function private.describe_point(lat double precision, lon double precision) returns jsonb
language plpgsql stable set search_path = '' as $$
declare
  centre constant extensions.cube := public.globe_point(lat, lon);
begin
  return private.reach_around(lat, lon) || jsonb_build_object('type', 'near', 'timeZone', coalesce((
    select time_zone from public.hotels hotel
    order by public.globe_point(hotel.lat, hotel.lon) operator(extensions.<->) centre limit 1
  ), 'UTC'));
end $$;

-- A hotel on its own, for its page; or, when it was found by name, as a place with its neighbours.
create function private.describe_hotel(hotel_id text, alone boolean) returns jsonb
language plpgsql stable set search_path = '' as $$
declare
  hotel public.hotels;
begin
  select * into hotel from public.hotels where id = substring(hotel_id from '^[0-9]{1,10}$')::bigint;
  if not found then
    perform private.refuse(404, 'unknown_hotel', 'We could not find that hotel.');
  end if;

  return jsonb_build_object(
    'type', case when alone then 'hotel' else 'place' end,
    'name', hotel.name, 'cityId', hotel.city_id, 'hotelId', hotel.id::text, 'timeZone', hotel.time_zone,
    'centres', jsonb_build_array(jsonb_build_object('lat', hotel.lat, 'lon', hotel.lon))
  ) || case when alone then '{}' else private.reach_around(hotel.lat, hotel.lon) end;
end $$;

-- One city, one place, or some areas.
create function private.describe_choice(ids text[]) returns jsonb
language plpgsql stable set search_path = '' as $$
declare
  chosen constant public.destinations[] := array(
    select choice from public.destinations choice where id = any (ids) order by array_position(ids, id));
  main constant public.destinations := chosen[1];
begin
  if cardinality(chosen) < cardinality(ids) then
    perform private.refuse(404, 'unknown_destination', 'We could not find that destination.');
  elsif cardinality(ids) > 1 and exists (select from unnest(chosen) where type <> 'area') then
    perform private.refuse(400, 'invalid_request', 'Only areas can be searched together.');
  end if;

  return jsonb_build_object(
    'type', main.type, 'name', main.name, 'cityId', main.city_id, 'timeZone', main.time_zone,
    'centres', (select jsonb_agg(jsonb_build_object('lat', lat, 'lon', lon)) from unnest(chosen))
  ) || case main.type
    when 'city' then jsonb_build_object('cityId', main.id, 'radiusKm', main.radius_km)
    when 'place' then private.reach_around(main.lat, main.lon)
    else jsonb_build_object(
      'type', 'areas',
      'name', coalesce((select name from public.destinations where id = main.city_id), main.name),
      'areas', (select jsonb_agg(jsonb_build_object('id', id, 'name', name)) from unnest(chosen)))
  end;
end $$;

-- Where a search request looks, in the shape that the app is told.
create function public.search_destination(request jsonb) returns jsonb
language plpgsql stable security definer set search_path = '' as $$
declare
  ids constant text[] := array(select jsonb_array_elements_text(request -> 'destinationIds'));
  described constant jsonb := case
    when request ? 'hotelId' then private.describe_hotel(request ->> 'hotelId', alone => true)
    when request ? 'near' then private.describe_point(
      (request #> '{near,lat}')::double precision, (request #> '{near,lon}')::double precision)
    when cardinality(ids) = 1 and ids[1] like 'hotel-%' then
      private.describe_hotel(substr(ids[1], length('hotel-') + 1), alone => false)
    else private.describe_choice(ids)
  end;
begin
  return jsonb_build_object(
    'name', null, 'areas', '[]'::jsonb, 'cityId', null, 'hotelId', null, 'radiusKm', null, 'widened', false,
    'hasAreas', exists (
      select from public.destinations where city_id = described ->> 'cityId' and type = 'area')
  ) || described;
end $$;

-- Every hotel that a destination holds, with how far it lies from the nearest chosen centre.
create function private.hotels_in_range(destination jsonb) returns table (id integer, chord double precision)
language plpgsql stable set search_path = '' as $$
declare
  centres constant extensions.cube[] := array(
    select public.globe_point(lat, lon)
    from jsonb_to_recordset(destination -> 'centres') as (lat double precision, lon double precision));
  reach constant double precision := public.globe_chord((destination ->> 'radiusKm')::double precision);
begin
  case destination ->> 'type'
  when 'hotel' then
    return query select (destination ->> 'hotelId')::integer, 0::double precision;
  when 'areas' then
    return query
    select hotel.id, min(public.globe_point(hotel.lat, hotel.lon) operator(extensions.<->) centre)
    from jsonb_to_recordset(destination -> 'areas') as area (id text),
      private.hotels_in_area(area.id) hotel, unnest(centres) centre
    group by hotel.id;
  else
    return query
    select * from (
      select hotel.id, public.globe_point(lat, lon) operator(extensions.<->) centres[1] as chord
      from public.hotels hotel
      where public.globe_point(lat, lon) operator(extensions.<@) extensions.cube_enlarge(centres[1], reach, 3)
      -- Keeps the planner from working each distance out twice.
      offset 0
    ) boxed
    where boxed.chord <= reach;
  end case;
end $$;

-- What a results card needs of each hotel, a column at a time, as rules/wire.js reads it.
create function private.hotel_columns(ids integer[]) returns json
language plpgsql stable set search_path = '' as $$
begin
  return (
    select json_build_object(
      'id', coalesce(array_agg(id), '{}'), 'name', array_agg(name), 'stars', array_agg(stars),
      'lat', array_agg(lat), 'lon', array_agg(lon),
      'area', array_agg((select area.name from public.destinations area where area.id = area_id)),
      'chainCode', array_agg(chain_code), 'amenities', array_agg(array_to_string(amenities, ' ')),
      'photoUrl', array_agg(photo_urls[1]), 'reviewScore', array_agg(review_score),
      'hasTips', array_agg(has_tips::integer))
    from public.hotels where id = any (ids));
end $$;

-- The sources that sell any of these hotels, and which; all ids are in ascending order. A poll's
-- cursor has one bit for each source, so a search asks at most the 50 that sell the most.
create function private.sources_selling(ids integer[])
returns table (source public.sources, hotel_ids integer[], partner_ids text[])
language plpgsql stable set search_path = '' as $$
begin
  return query
  with in_chains as materialized (
    select id, chain_code from public.hotels where id = any (ids) and chain_code is not null order by id
  ), mapped as materialized (
    select * from public.source_hotels where hotel_id = any (ids) order by hotel_id
  )
  select seller, sold.*
  from public.sources seller,
    lateral (
      select ids where seller.chain_codes is null and ids <> '{}'
      union all
      select array_agg(id) from in_chains where chain_code = any (seller.chain_codes) having count(*) > 0
    ) served (ids),
    lateral (
      select served.ids, null::text[] where not seller.own_hotel_ids
      union all
      select array_agg(hotel_id), array_agg(partner_hotel_id) from mapped
      where seller.own_hotel_ids and source_id = seller.id
        and (seller.chain_codes is null or hotel_id = any (served.ids))
      having count(*) > 0
    ) sold
  where seller.enabled
  order by cardinality(sold.ids) desc, seller.id
  limit 50;
end $$;

revoke execute on function public.search_destination, private.reach_around, private.describe_point,
  private.describe_hotel, private.describe_choice, private.hotels_in_range, private.hotel_columns,
  private.sources_selling from public, anon, authenticated;
grant execute on function public.search_destination to service_role;
