# Each chain's brands, keyed by their stars and then by the countries or continents that they keep
# to. Codes and brands are those of the `chains` table. A brand listed twice is twice as common.
marriott:
  5: JW Marriott, The Ritz-Carlton, St. Regis, Westin
  4: Marriott, Sheraton, Le Méridien, Renaissance, Courtyard, Courtyard
  4 Europe America: AC Hotel
  4 Africa: Protea Hotel, Protea Hotel
  3: Four Points, Aloft
  3 Europe US JP: Moxy, Moxy
  3 US CA: Courtyard, SpringHill Suites, Fairfield Inn, Fairfield Inn, Residence Inn
  2 US CA: TownePlace Suites
hilton:
  5: Waldorf Astoria, Conrad
  4: Hilton, Hilton, DoubleTree, DoubleTree, Canopy
  4 US CA: Embassy Suites
  3: Hilton Garden Inn, Hampton, Hampton
  3 US CA: Hampton, Homewood Suites, Home2 Suites
  2 US CA: Tru, Spark
ihg:
  5: InterContinental, Regent, Kimpton
  4: Crowne Plaza, Hotel Indigo, voco, Holiday Inn
  3: Holiday Inn, Holiday Inn Express, Holiday Inn Express
  3 US CA GB: Holiday Inn Express, Staybridge Suites
  2 US CA: avid hotel, Candlewood Suites
hyatt:
  5: Park Hyatt, Grand Hyatt, Andaz
  4: Hyatt Regency, Hyatt Centric
  3: Hyatt Place
  3 US CA: Hyatt House
accor:
  5: Raffles, Fairmont, Sofitel
  4 Europe Asia Africa Australia NZ BR: Pullman, MGallery, Novotel, Novotel, Mercure, Mercure
  4 Asia Africa CH DE: Mövenpick, Swissôtel
  3 Europe Asia Africa Australia NZ BR: ibis, ibis, ibis Styles, Mercure
  3 FR: ibis, ibis Styles, Adagio, Adagio
  2 Europe Australia NZ BR ID SG: ibis budget
wyndham:
  4: Wyndham
  3: Ramada
  3 US CA: La Quinta, Wingate, Wyndham Garden
  2 US CA CN: Days Inn, Super 8, Super 8
  2 US CA: Microtel, Baymont, Howard Johnson
choice:
  4 US: Cambria
  4 SE NO CZ: Clarion
  3 Europe JP BR: Comfort Hotel
  3 US CA AU MX: Comfort Inn, Comfort Suites
  2 US CA: Quality Inn, Sleep Inn, Econo Lodge, Rodeway Inn
best-western:
  4: Best Western Plus, Best Western Premier
  3: Best Western, Best Western
  2 US CA TH: SureStay
radisson:
  5 Europe: Radisson Collection
  4 Europe Asia Africa: Radisson Blu, Radisson Blu, Radisson RED
  4 America IN: Radisson
  4 GB NL DE: Park Plaza
  3 Europe Africa: Park Inn
melia:
  5 ES IT MX ID: Gran Meliá
  4 ES DE IT CU MX VN: Meliá, Meliá, INNSiDE
minor:
  5 TH AE VN: Anantara
  5 PT BR: Tivoli
  4 TH AE AU: Avani
  4 ES IT DE NL BE AT AR MX CO: NH, NH, NH Collection
kempinski:
  5 Europe Asia Africa: Kempinski
pan-pacific:
  5 Asia Australia CA: Pan Pacific
  4 SG MY AU: PARKROYAL
shangri-la:
  5 Asia Australia FR GB CA: Shangri-La
  4 SG MY CN HK PH: JEN by Shangri-La
scandic:
  4 SE NO DK FI: Scandic, Scandic, Scandic, Scandic, Scandic, Scandic
  3 SE NO DK FI: Scandic, Scandic, Scandic, Scandic Go
h-world:
  5 DE AT EG: Steigenberger
  4 DE AT: IntercityHotel
  3 CN: JI Hotel, JI Hotel, JI Hotel, JI Hotel
  2 CN: HanTing, HanTing, HanTing, HanTing
okura-nikko:
  5 JP: Hotel Okura
  4 JP: Hotel Nikko, Hotel Nikko
  3 JP: Hotel JAL City, Hotel JAL City
sonesta:
  4 US: Royal Sonesta
  3 US: Sonesta Select, Sonesta ES Suites
barcelo:
  4 ES MX DO MA: Barceló, Barceló, Occidental
jumeirah:
  5 AE: Jumeirah, Jumeirah
