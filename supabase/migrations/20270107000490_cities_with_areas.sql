-- The dozen cities whose popular areas hold most hotels, which the app offers before any typing.
create function public.cities_with_areas() returns jsonb
language sql stable set search_path = '' as $$
  select to_jsonb(array(
    select jsonb_build_object(
      'id', city.id, 'name', city.name, 'timeZone', city.time_zone, 'areaNames', areas.names)
    from (
      select city_id, sum(hotel_count) as hotel_count,
        (array_agg(name order by hotel_count desc, name))[1:3] as names
      from public.destinations where type = 'area' and city_id is not null group by city_id
    ) areas
    join public.destinations city on city.id = areas.city_id
    order by areas.hotel_count desc, city.id limit 12))
$$;

revoke all on function public.cities_with_areas from public, anon, authenticated;
grant execute on function public.cities_with_areas to anon, authenticated;
