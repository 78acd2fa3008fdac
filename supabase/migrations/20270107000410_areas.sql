-- Which hotels lie in an area.

-- Each ring of each area's polygon, in a form that Postgres can test and look up by index.
create table private.area_rings (
  area_id text not null references public.destinations on delete cascade,
  is_hole boolean not null,
  -- In millionths of a degree. Postgres takes any product under 1e-6 for zero, and in whole
  -- degrees that would put hotels a street away on the outline.
  ring polygon not null,
  -- Holds the globe point of everything inside the ring.
  bounds extensions.cube not null
);
create index on private.area_rings (area_id);
alter table private.area_rings enable row level security;

-- A box that holds every globe point within `km` of a position, for the position indexes.
create function private.globe_box(lat double precision, lon double precision, km double precision)
returns extensions.cube language sql immutable parallel safe set search_path = ''
return extensions.cube_enlarge(public.globe_point(lat, lon), public.globe_chord(km), 3);

create function private.store_area_rings() returns trigger
language plpgsql set search_path = '' as $$
begin
  delete from private.area_rings where area_id = new.id;

  insert into private.area_rings (area_id, is_hole, ring, bounds)
  select new.id, rings.place > 1, polygon(path(shape.ring) * point(1e6, 0)),
    extensions.cube_enlarge(middle, reach.chord, 3)
  from jsonb_array_elements(new.polygon -> 'coordinates') part,
    jsonb_array_elements(part) with ordinality rings (points, place),
    lateral (
      select string_agg(format('(%s,%s)', spot ->> 0, spot ->> 1), ',' order by place)::polygon
      from jsonb_array_elements(rings.points) with ordinality spots (spot, place)
    ) shape (ring),
    box(shape.ring) frame,
    public.globe_point((center(frame))[1], (center(frame))[0]) middle,
    -- No part of the frame is farther from its middle than one of these two opposite corners.
    lateral (
      select max(extensions.cube_distance(middle, public.globe_point(corner[1], corner[0])))
      from unnest(array[frame[0], frame[1]]) corner
    ) reach (chord);
  return null;
end $$;

create trigger store_area_rings after insert or update of polygon on public.destinations
for each row when (new.polygon is not null) execute function private.store_area_rings();

-- A hotel is in an area when more of its outlines than of its holes surround it.
create function private.hotels_in_area(area_id text) returns setof public.hotels
language sql stable security definer set search_path = '' rows 200 as $$
  -- The round trip through path() unpacks a long stored ring once, not once for each hotel.
  with rings as materialized (
    select is_hole, polygon(path(ring)) as ring, bounds
    from private.area_rings where area_rings.area_id = hotels_in_area.area_id
  )
  select hotels.*
  from rings
  join public.hotels on public.globe_point(lat, lon) operator(extensions.<@) rings.bounds
  where rings.ring @> point(lon * 1e6, lat * 1e6)
  group by hotels.id
  having count(*) filter (where not is_hole) > count(*) filter (where is_hole)
$$;

-- Brings hotels' area labels and areas' hotel counts up to date, after an import of either.
create function private.refresh_areas() returns void
language sql set search_path = '' as $$
  with sizes as materialized (
    select area_id, sum(area(path(ring))) as size
    from private.area_rings where not is_hole group by area_id
  ), members as materialized (
    select sizes.area_id, size, hotel.id as hotel_id
    from sizes left join private.hotels_in_area(sizes.area_id) hotel on true
  ), counted as (
    update public.destinations set hotel_count = counts.hotels
    from (select area_id, count(hotel_id) as hotels from members group by area_id) counts
    where id = counts.area_id and hotel_count is distinct from counts.hotels
  ), labels as (
    select distinct on (hotel_id) hotel_id, area_id
    from (
      select hotel_id, area_id, size from members
      union all
      select id, null, null from public.hotels where area_id is not null
    ) choices
    order by hotel_id, size nulls last, area_id
  )
  update public.hotels set area_id = labels.area_id
  from labels where id = labels.hotel_id and hotels.area_id is distinct from labels.area_id
$$;

revoke all on function private.globe_box, private.store_area_rings, private.hotels_in_area,
  private.refresh_areas from public, anon, authenticated;
grant execute on function private.globe_box, private.hotels_in_area to service_role;
