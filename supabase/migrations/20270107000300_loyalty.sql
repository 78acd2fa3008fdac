-- Hotel chains, their brands and their loyalty programmes.

create table public.chains (
  code text primary key,
  name text not null,
  brands text[] not null
);

create table public.loyalty_programs (
  id text primary key,
  name text not null,
  chain_codes text[] not null
);

alter table public.chains enable row level security;
alter table public.loyalty_programs enable row level security;
revoke all on public.chains, public.loyalty_programs from anon, authenticated;
grant select on public.chains, public.loyalty_programs to anon, authenticated, service_role;
create policy "Anyone reads chains" on public.chains for select using (true);
create policy "Anyone reads programmes" on public.loyalty_programs for select using (true);

with reference (program_id, program, code, chain, brands) as (values
  ('marriott-bonvoy', 'Marriott Bonvoy', 'marriott', 'Marriott International', array[
    'Marriott', 'JW Marriott', 'The Ritz-Carlton', 'St. Regis', 'W Hotels', 'EDITION',
    'The Luxury Collection', 'Sheraton', 'Westin', 'Le Méridien', 'Renaissance', 'Delta Hotels',
    'Autograph Collection', 'Tribute Portfolio', 'Gaylord Hotels', 'Courtyard', 'Four Points',
    'SpringHill Suites', 'Fairfield Inn', 'AC Hotel', 'Aloft', 'Moxy', 'Protea Hotel',
    'Residence Inn', 'TownePlace Suites', 'Element', 'citizenM']),
  ('hilton-honors', 'Hilton Honors', 'hilton', 'Hilton', array[
    'Hilton', 'Waldorf Astoria', 'Conrad', 'LXR', 'Canopy', 'Signia', 'Curio Collection',
    'DoubleTree', 'Tapestry Collection', 'Embassy Suites', 'Tempo', 'Motto', 'Hilton Garden Inn',
    'Hampton', 'Tru', 'Spark', 'Homewood Suites', 'Home2 Suites']),
  ('ihg-one-rewards', 'IHG One Rewards', 'ihg', 'IHG Hotels & Resorts', array[
    'InterContinental', 'Six Senses', 'Regent', 'Vignette Collection', 'Kimpton', 'Hotel Indigo',
    'voco', 'HUALUXE', 'Crowne Plaza', 'EVEN Hotel', 'Holiday Inn', 'Holiday Inn Express',
    'avid hotel', 'Garner', 'Staybridge Suites', 'Atwell Suites', 'Candlewood Suites']),
  ('world-of-hyatt', 'World of Hyatt', 'hyatt', 'Hyatt', array[
    'Hyatt', 'Park Hyatt', 'Grand Hyatt', 'Hyatt Regency', 'Hyatt Centric', 'Hyatt Place',
    'Hyatt House', 'Hyatt Ziva', 'Hyatt Zilara', 'Andaz', 'Alila', 'Thompson Hotels', 'Miraval',
    'The Unbound Collection', 'JdV by Hyatt', 'Caption by Hyatt']),
  ('all-accor', 'ALL Accor', 'accor', 'Accor', array[
    'Raffles', 'Fairmont', 'Sofitel', 'MGallery', 'Pullman', 'Swissôtel', 'Mövenpick',
    'Grand Mercure', 'Novotel', 'Mercure', 'Adagio', 'Mama Shelter', '25hours', 'TRIBE', 'ibis',
    'ibis Styles', 'ibis budget']),
  ('wyndham-rewards', 'Wyndham Rewards', 'wyndham', 'Wyndham Hotels & Resorts', array[
    'Wyndham', 'Wyndham Grand', 'Wyndham Garden', 'TRYP', 'Ramada', 'La Quinta', 'Wingate',
    'Days Inn', 'Super 8', 'Howard Johnson', 'Microtel', 'Baymont', 'AmericInn',
    'Hawthorn Suites']),
  ('choice-privileges', 'Choice Privileges', 'choice', 'Choice Hotels', array[
    'Cambria', 'Ascend Collection', 'Comfort Inn', 'Comfort Suites', 'Comfort Hotel', 'Sleep Inn',
    'Quality Inn', 'Clarion', 'MainStay Suites', 'Econo Lodge', 'Rodeway Inn']),
  ('best-western-rewards', 'Best Western Rewards', 'best-western', 'BWH Hotels', array[
    'Best Western', 'Best Western Plus', 'Best Western Premier', 'BW Signature Collection',
    'BW Premier Collection', 'SureStay', 'Aiden']),
  ('radisson-rewards', 'Radisson Rewards', 'radisson', 'Radisson Hotel Group', array[
    'Radisson', 'Radisson Blu', 'Radisson RED', 'Radisson Collection', 'Park Plaza', 'Park Inn',
    'art''otel']),
  ('melia-rewards', 'MeliáRewards', 'melia', 'Meliá Hotels International', array[
    'Meliá', 'Gran Meliá', 'ME by Meliá', 'Paradisus', 'INNSiDE', 'Sol by Meliá']),
  ('gha-discovery', 'GHA Discovery', 'minor', 'Minor Hotels', array[
    'Anantara', 'Avani', 'Tivoli', 'NH', 'NH Collection', 'nhow']),
  ('gha-discovery', 'GHA Discovery', 'kempinski', 'Kempinski Hotels', array['Kempinski']),
  ('gha-discovery', 'GHA Discovery', 'pan-pacific', 'Pan Pacific Hotels Group', array[
    'Pan Pacific', 'PARKROYAL']),
  ('shangri-la-circle', 'Shangri-La Circle', 'shangri-la', 'Shangri-La Group', array[
    'Shangri-La', 'Kerry Hotel', 'JEN by Shangri-La', 'Traders Hotel']),
  ('scandic-friends', 'Scandic Friends', 'scandic', 'Scandic Hotels', array[
    'Scandic', 'Scandic Go']),
  ('h-rewards', 'H Rewards', 'h-world', 'H World Group', array[
    'Steigenberger', 'IntercityHotel', 'Zleep Hotel', 'HanTing', 'JI Hotel']),
  ('one-harmony', 'One Harmony', 'okura-nikko', 'Okura Nikko Hotels', array[
    'Hotel Okura', 'Hotel Nikko', 'Hotel JAL City']),
  ('sonesta-travel-pass', 'Sonesta Travel Pass', 'sonesta', 'Sonesta', array[
    'Sonesta', 'Royal Sonesta', 'Sonesta Select', 'Sonesta ES Suites', 'Sonesta Simply Suites']),
  ('my-barcelo', 'my Barceló Benefits', 'barcelo', 'Barceló Hotel Group', array[
    'Barceló', 'Royal Hideaway', 'Occidental']),
  ('jumeirah-one', 'Jumeirah One', 'jumeirah', 'Jumeirah', array['Jumeirah'])
), new_chains as (
  insert into public.chains (code, name, brands) select code, chain, brands from reference
)
insert into public.loyalty_programs (id, name, chain_codes)
select program_id, program, array_agg(code order by code) from reference group by program_id, program;
