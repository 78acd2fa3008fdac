# How hotels are named, addressed and built in each part of the world. Every value is a list.
#   where      Countries, or time zones that differ from their country
#   names      Patterns for any hotel; `grand` adds those for 4 and 5 stars, `modest` for the rest
#   words      Fill {word}; `motifs` fill {motif}, and `streets` fill {street} in `addresses`
#   sides      How a chain says centre, north, east, south and west
#   buildings  What the pictures show outside the tropics, besides towers

international:
  names: Hotel {word}, {word} Hotel, {motif} Hotel, The {motif} {town}, {word} {Park|Garden|City} Hotel
  grand: Grand Hotel {word}, {word} {Palace|Plaza|Suites}, The {motif}, {motif} Boutique Hotel
  modest: Guest House {word}, {motif} {Inn|Lodge|Guest House}, {word} {Inn|Residence}
  words: >-
    Astoria, Aurora, Atlas, Ambassador, Bellevue, Capital, Continental, Crystal, Diplomat, Eden,
    Elite, Emerald, Horizon, Imperial, Meridian, Metropol, Olympia, Orion, Panorama, Premier, Regina,
    Royal, Sapphire, Savoy, Splendid, Unity, Victoria, Vista, Zenith
  motifs: >-
    Amber, Blue Door, Caravan, Cedar, Compass, Crown, Four Winds, Golden Gate, Green Court, Heritage,
    Lantern, Magnolia, Old Town, Orchard, Silver Moon, Sunrise, Terrace, White House
  streets: Independence, Station, Market, Republic, University, Garden, Liberty, Museum, Parliament
  addresses: '{1-140} {street} {Street|Road|Avenue}'
  sides: City Centre, North, East, South, West
  buildings: mansard, townhouse, villa

french:
  where: FR, BE, LU, MC, GP, MQ, RE, NC, GF, HT, SN, CI, ML, BF, BJ, TG, NE, GN, CM, GA, CG, CD, MG, TD
  names: Hôtel {word}, Hôtel {motif}, Hôtel {motif}, Le {word}, Maison {word}, Villa {word}, Hôtel Le {word}
  grand: Grand Hôtel {motif}, Pavillon {word}, {Maison|Villa|Pavillon} {motif}, Le Clos {word}, Les Jardins {word}
  modest: Le Petit {word}, {Auberge|Relais|Résidence} {motif}, {Résidence|Relais} {word}
  words: >-
    Balzac, Baudelaire, Beaumarchais, Bellechasse, Berlioz, Bizet, Bonnard, Cassini, Cézanne,
    Chaptal, Chopin, Colbert, Colette, Condorcet, Corot, Daumier, Debussy, Degas, Delacroix, Diderot,
    Dumas, Fauré, Flaubert, Fragonard, Gounod, Lamartine, Lautrec, Lavoisier, Mansart, Marceau,
    Marivaux, Matisse, Maupassant, Mazarin, Mirabeau, Molière, Monceau, Monet, Montaigne, Musset,
    Nerval, Pagnol, Prévert, Rabelais, Racine, Rameau, Ravel, Récamier, Renoir, Richelieu, Rimbaud,
    Rodin, Ronsard, Rostand, Satie, Sévigné, Signac, Stendhal, Turenne, Valéry, Vauban, Verlaine
  motifs: >-
    des Arcades, des Arts, des Acacias, des Augustins, des Beaux-Arts, des Capucines, des Carmes,
    des Célestins, des Deux Ponts, des Écoles, des Glycines, des Halles, des Lilas, des Marronniers,
    des Orfèvres, des Peintres, des Poètes, des Remparts, des Tilleuls, des Voyageurs, du Beffroi,
    du Cloître, du Commerce, du Cygne, du Jardin, du Lion d'Or, du Marché, du Midi, du Moulin,
    du Parc, du Passage, du Square, du Théâtre, de l'Abbaye, de l'Horloge, de l'Orangerie,
    de la Comète, de la Fontaine, de la Paix, de la Poste, de la Roseraie, de France, de Provence
  streets: >-
    Voltaire, Victor-Hugo, Gambetta, Pasteur, Jean-Jaurès, Carnot, Saint-Martin, Saint-Honoré,
    Saint-Jacques, Sainte-Anne, La Fayette, Lamarck, Monge, Daguerre, Oberkampf, Lecourbe, Cambronne,
    Bonaparte, Jacob, Lepic, Réaumur, Turbigo, Blanche, Émile-Zola, Buffon, Parmentier, Kléber
  addresses: '{1-120} {rue|rue|rue|avenue|boulevard} {street}'
  sides: Centre, Nord, Est, Sud, Ouest
  buildings: mansard, mansard, mansard, townhouse

british:
  where: GB, IE, IM, JE, GG, GI
  names: The {word}, The {word} Hotel, {word} {House|Court|Park} Hotel, The {motif}, {word} House
  grand: The Royal {word}, {word} {Hall|Manor|Townhouse}, The Grand {word}, One {word} Place
  modest: The {word} Arms, {word} {Lodge|Guest House|Rooms}, The {motif} Inn
  words: >-
    Albany, Albion, Alderney, Ashburn, Beaufort, Bedford, Belgrave, Berkeley, Blandford, Bryanston,
    Burleigh, Cadogan, Carlton, Cavendish, Chesham, Clarendon, Cleveland, Cranley, Devonshire,
    Drayton, Egerton, Elmwood, Fairfax, Fitzroy, Gainsborough, Grafton, Granville, Harcourt, Hartley,
    Kingsley, Lancaster, Langley, Lansdowne, Linden, Marlborough, Melville, Montague, Norfolk,
    Oakley, Pembroke, Portland, Radnor, Rutland, Selwyn, Somerset, Stanhope, Tavistock, Thornbury,
    Warwick, Waverley, Wellesley, Westbourne, Wilton, Winslow
  motifs: >-
    Bell, Black Swan, Coach House, Crown, Fox and Hounds, George, Golden Fleece, Greyhound, Kingfisher,
    Lamb, Mitre, Mulberry, Old Bank, Old Rectory, Red Lion, Rose and Crown, Royal Oak, White Hart
  streets: >-
    Albert, Bridge, Castle, Chapel, Church, Clarence, Cromwell, Gloucester, Grosvenor, Hanover,
    Market, Mill, Nelson, Orchard, Priory, Regent, Russell, St John's, Sussex, Victoria, Wellington
  addresses: '{1-160} {street} {Street|Street|Road|Road|Place|Gardens|Square}'
  buildings: townhouse, townhouse, mansard

american:
  where: US, CA
  names: The {word}, Hotel {word}, The {word} Hotel, The {motif} Hotel, {word} {House|Suites}
  grand: The {word} {Grand|Tower|Plaza}, The {motif}, {word} Park Hotel
  modest: The {word} Inn, {motif} {Inn|Motel|Lodge}, {word} Inn & Suites
  words: >-
    Addison, Alden, Ashland, Bancroft, Belmont, Bennett, Bradford, Brewster, Calloway, Carver,
    Chandler, Claremont, Delancey, Ellery, Ellsworth, Emerson, Fairbanks, Franklin, Fremont, Garland,
    Hamilton, Harlow, Hayes, Holbrook, Irving, Jefferson, Kimball, Lafayette, Langston, Lowell,
    Madison, Mercer, Monroe, Porter, Prescott, Quincy, Sheridan, Sutton, Thayer, Warren, Whitman
  motifs: >-
    Beacon, Blue Heron, Cardinal, Carriage House, Copper Kettle, Cottonwood, Evergreen, Foundry,
    Frontier, Ironworks, Juniper, Lamplighter, Liberty, Maple Leaf, Pioneer, Starlite, Sycamore
  streets: >-
    Washington, Lincoln, Jackson, Lexington, Columbus, Fulton, Grand, Highland, Chestnut, Walnut,
    Market, Union, Prospect, Fairview, Harrison, Clinton, Greenwood, Pearl, Spring, University
  addresses: '{10-1800} {street} {Street|Street|Avenue|Avenue|Boulevard}'
  sides: Downtown, North, East, South, West
  buildings: townhouse

pacific:
  where: Pacific/Honolulu, PF, FJ, WS, TO, CK, GU, AS, VU
  names: The {word}, Hotel {word}, {word} {Shores|Palms|Surf|Sands}, {motif} Hotel, Hale {word}
  grand: The Royal {word}, {word} {Beach|Bay|Reef} Hotel, {motif} {Suites|Villas}
  modest: The {word} Inn, {motif} {Inn|Lodge|Bungalows}, {word} Guest House
  words: >-
    Aloha, Anuenue, Hoku, Ilima, Kahala, Kai, Kailani, Kalea, Koa, Lanai, Lehua, Leilani, Lokelani,
    Mahina, Maile, Makai, Makani, Malia, Mauka, Moana, Nalu, Nani, Pikake, Pualani, Wailele
  motifs: Banyan, Breakers, Coconut Grove, Coral, Hibiscus, Lagoon, Plumeria, Sea Turtle, Trade Winds
  streets: Kalakaua, Kuhio, Kapiolani, Lewers, Seaside, Beretania, Piikoi, Kanekapolei, Ohua, Nohonani
  addresses: '{100-2500} {street} {Avenue|Street}'

australasian:
  where: AU, NZ
  names: The {word}, Hotel {word}, The {word} Hotel, {motif} {House|Hotel}, {word} Apartments
  grand: The Grand {word}, {word} {Suites|Manor}, The {motif}
  modest: The {word} Arms, {motif} {Motel|Motor Inn|Lodge}, {word} {Motor Lodge|Court Motel}
  words: >-
    Albion, Ascot, Balmoral, Bellevue, Bligh, Carrington, Clarence, Cornwall, Esplanade, Fitzroy,
    Flinders, Grafton, Hobson, Hunter, Kingsford, Lachlan, Macquarie, Russell, Selwyn, Tasman, Windsor
  motifs: Bellbird, Boatshed, Endeavour, Fernleaf, Kingfisher, Southern Cross, Tea Tree, Woolstore
  streets: Albert, Anzac, Beaumont, Customs, Elizabeth, George, Nelson, Pitt, Victoria, Wakefield
  buildings: townhouse, villa

german:
  where: DE, AT, CH, LI
  names: Hotel {word}, Hotel {motif}, {Stadthotel|Parkhotel|Boutiquehotel} {word}, Hotel {word} {town}
  grand: Grand Hotel {word}, Palais {word}, Das {word}, Residenz {motif}
  modest: Pension {word}, {Gasthof|Pension|Gästehaus} {motif}, Hotel Garni {word}
  words: >-
    Adler, Admiral, Amadeus, Beethoven, Bellevue, Concordia, Edelweiss, Elisabeth, Europa, Falkenhof,
    Fürstenhof, Germania, Goethe, Haydn, Johanna, Kaiserhof, Kronprinz, Lindenhof, Luise, Mozart,
    Regina, Rosenhof, Schiller, Schubert, Sonnenhof, Stefanie, Tannenhof, Theresia, Viktoria
  motifs: >-
    am Brunnen, am Dom, am Markt, am Park, am Rathaus, am Ring, am Schlossgarten, am Stadttor,
    zum Goldenen Hirschen, zum Löwen, zum Schwan, zum Weißen Ross, zur Krone, zur Linde, zur Post
  streets: Bahnhofstraße, Burggasse, Gartenstraße, Goethestraße, Hauptstraße, Kirchengasse, Lindenallee, Marktplatz, Mozartgasse, Parkring, Poststraße, Schillerplatz, Schlossstraße
  addresses: '{street} {1-90}'
  sides: City, Nord, Ost, Süd, West
  buildings: mansard, townhouse

japanese:
  where: JP
  names: Hotel {word}, {word} Hotel {town}, Hotel {motif} {town}, {motif} Hotel, Hotel {word} {Annex|East|Garden}
  grand: The {word} {town}, {word} {Grand|Park|Tower} Hotel, Ryokan {word}, The {motif} {Premier|Suites}
  modest: Business Hotel {word}, {word} {Inn|Ryokan|Guest House}, {motif} {Inn|Stay|Cabin}
  words: >-
    Akane, Aoba, Asahi, Ayame, Botan, Chidori, Fuji, Fujimi, Hanabi, Hibari, Hikari, Hinode, Hotaru,
    Kaede, Kagetsu, Kasumi, Kiku, Kikyo, Kotobuki, Matsuba, Midori, Minato, Miyabi, Miyako, Momiji,
    Nagomi, Sakura, Sazanami, Seiryu, Shiki, Shion, Suzuran, Tachibana, Takasago, Tokiwa, Tsubaki,
    Tsukimi, Tsuruya, Umeya, Wakaba, Yamabuki, Yamato, Yanagi, Yayoi
  motifs: Arca, Crest, Camellia, Green Hill, Harmony, Paper Crane, Lumiere, Monte, New Star, Pearl, Sunrise, Urban Court, Vista
  streets: Honcho, Sakaemachi, Chuo, Ekimae, Nishiki, Kotobukicho, Midoricho, Saiwaicho, Motomachi, Asahicho, Higashi, Nakamachi
  addresses: '{1-6}-{1-28}-{1-19} {street}'
  sides: Central, Kita, Higashi, Minami, Nishi
  buildings: ryokan

malay:
  where: ID, MY, BN, TL
  names: Hotel {word}, {word} Hotel {town}, Hotel {word} {Indah|Jaya|Asri}, {motif} {Hotel|Residence}
  grand: Grand {word}, The {word} {Suites|Residence}, Puri {word}, The {motif}
  modest: Wisma {word}, {Pondok|Losmen|Rumah} {word}, {motif} {Inn|Guest House}
  words: >-
    Anggrek, Angsana, Bintang, Cempaka, Cendana, Cendrawasih, Dahlia, Garuda, Intan, Kartika, Kemuning,
    Kenanga, Kencana, Mahkota, Mawar, Melati, Mentari, Merak, Mutiara, Nirwana, Nusantara, Pelangi,
    Permata, Purnama, Rajawali, Samudra, Sentosa, Seroja, Surya, Teratai, Wijaya
  motifs: Bamboo, Banyan, Batik, Frangipani, Jasmine, Lotus, Rattan, Sandalwood, Spice Garden, Teak House
  streets: Merdeka, Sudirman, Diponegoro, Gajah Mada, Hayam Wuruk, Imam Bonjol, Veteran, Pemuda, Pahlawan, Hang Tuah, Kebon Sirih
  addresses: Jalan {street} No. {1-180}

korean:
  where: KR, KP
  names: Hotel {word}, {word} Hotel {town}, Hotel {motif} {town}, {motif} Hotel
  grand: The {word} {town}, {word} {Grand|Park|Tower} Hotel, The {motif} Suites
  modest: '{word} {Stay|Guest House|Tourist Hotel}, {motif} {Inn|Stay}'
  words: Ara, Arirang, Baram, Bomun, Byeol, Dasom, Garam, Haneul, Hanbit, Maru, Mirae, Nabi, Nuri, Onyang, Pureun, Sarang, Seorak, Sol
  streets: Sejong, Toegye, Eulji, Jungang, Yulgok, Chungmu, Daehak, Samil, Dosan
  addresses: '{1-300} {street}-ro'
  buildings: ryokan, tower

chinese:
  where: CN, HK, MO, TW, SG
  names: '{word} Hotel, {town} {word} Hotel, {motif} Hotel, {word} {Garden|Park} Hotel'
  grand: '{word} {Grand|International} Hotel, The {motif}, {motif} {Mansion|Suites}'
  modest: '{word} {Inn|Business Hotel|Guest House}, {motif} {Inn|Lodge}'
  words: Anping, Baiyun, Changhe, Dongfang, Fuhua, Haiyue, Hengshan, Huatai, Jiahe, Jinlong, Kaiyue, Lanting, Longhua, Mingzhu, Ruihe, Tianhe, Xinghai, Yinhe, Yulan
  motifs: Bamboo Grove, Golden Dragon, Jade Garden, Lotus, Moon Gate, Orchid, Osmanthus, Pearl, Peony, Phoenix, Red Lantern, Silk Road, White Crane, Willow
  streets: Zhongshan, Nanjing, Canton, Heping, Fuxing, Huaihai, Minsheng, Xinhua, Guangming, Wenhua
  addresses: '{1-480} {street} Road'
  buildings: ryokan, tower

thai:
  where: TH, LA, KH, MM
  names: '{word} Hotel, Baan {word}, {word} {Place|Residence}, {motif} Hotel, The {word} {town}'
  grand: '{word} {Grand|Palace|Heritage} Hotel, The {motif}, Villa {word}'
  modest: '{word} {Guest House|Inn|Mansion}, {motif} {Inn|House}'
  words: Anong, Benja, Bua, Chaba, Champa, Chandra, Dara, Kanda, Kinnari, Lamai, Leelawadee, Mali, Manora, Napa, Pailin, Rattana, Sabai, Sakul, Siri, Suwan, Tawan, Thara
  motifs: Banyan, Frangipani, Golden Teak, Jasmine, Lemongrass, Lotus, Mango Tree, Orchid, Silk, Tamarind, White Elephant
  streets: Charoen, Ratchadamnoen, Phetkasem, Sukhumvit, Maharat, Prachathipok, Thesaban, Witthayu, Suriwong
  addresses: '{1-400}/{1-30} {street} Road'
  buildings: pavilion

vietnamese:
  where: VN
  names: '{word} Hotel, {word} {town} Hotel, {motif} Hotel, {motif} {town} Hotel'
  modest: '{word} {Guest House|Homestay}, {motif} Inn'
  words: An Bình, Bình Minh, Đông Phương, Hải Âu, Hoa Mai, Hoa Sen, Hoàng Gia, Hồng Ngọc, Hương Giang, Kim Long, Ngọc Lan, Phú Thịnh, Sao Mai, Thanh Bình, Thiên Nga
  motifs: Bamboo, Golden Rice, Indochine, Lantern, Lotus, Orchid, Pearl, Silk, Star Anise
  streets: Lê Lợi, Trần Hưng Đạo, Nguyễn Huệ, Hai Bà Trưng, Lý Thường Kiệt, Quang Trung, Hùng Vương
  addresses: '{1-240} {street}'

indian:
  where: IN, NP, LK, BD, PK, BT, MV
  names: Hotel {word}, Hotel {word} {Residency|International|Plaza}, The {word} {town}, {motif} Hotel
  grand: '{word} {Palace|Mahal|Haveli|Grand}, The {motif}'
  modest: '{word} {Lodge|Guest House|Inn|Niwas}, {motif} Inn'
  words: Ajanta, Amar, Anand, Chandni, Ganga, Gulmohar, Himalaya, Kamal, Kaveri, Kohinoor, Madhuban, Mayur, Meghdoot, Moti, Neelam, Rajhans, Sagar, Samrat, Sangam, Shalimar, Shanti, Surya
  motifs: Banyan, Blue Diamond, Golden Lotus, Jasmine, Marigold, Peacock, Saffron, Sandalwood, Tamarind
  streets: Station, Mall, Fort, Temple, College, Cantonment, Residency, Bazaar, Palace, Canal
  addresses: '{1-220} {street} Road'
  buildings: villa, pavilion

arabic:
  where: AE, SA, QA, KW, BH, OM, YE, JO, LB, SY, IQ, PS, EG, LY, TN, DZ, MA, SD, MR
  names: Al {word} Hotel, {word} Hotel {town}, Dar Al {word}, {motif} Hotel, {word} Residence
  grand: Al {word} {Palace|Plaza|Suites}, Qasr Al {word}, The {motif}
  modest: '{word} {Inn|Guest House|Hotel Apartments}, {motif} Inn'
  words: Amal, Andalus, Bustan, Dana, Fanar, Firdaws, Hamra, Jawhara, Khaleej, Lulu, Manar, Marjan, Nakheel, Naseem, Noor, Qamar, Rawda, Rayyan, Safa, Salam, Waha, Yasmin, Zahra
  motifs: Caravan, Cedar, Crescent, Date Palm, Desert Rose, Falcon, Golden Dunes, Oasis, Oryx, Pearl
  streets: Al Nahda, Al Salam, Al Wahda, Al Rasheed, Ibn Battuta, Ibn Sina, Al Nasr, Al Souk, Al Jamaa
  addresses: '{1-160} {street} Street'
  buildings: villa

turkish:
  where: TR, AZ
  names: Hotel {word}, {word} Otel, {word} {Park|City} Hotel, {motif} Hotel, {word} Hotel {town}
  grand: '{word} {Palace|Konak|Suites}, Grand {word} Hotel, The {motif}'
  modest: '{word} {Pansiyon|Apart Otel|Inn}, {motif} {Inn|House}'
  words: Akasya, Anadolu, Aslan, Ayışığı, Çınar, Defne, Deniz, Divan, Erguvan, Ferman, Güneş, Hisar, İnci, Kervan, Lale, Manolya, Marmara, Mercan, Nar, Safir, Saray, Sedef, Turkuaz, Yakamoz, Yıldız, Zeytin
  motifs: Blue Tile, Byzantine, Fig Tree, Golden Horn, Old City, Ottoman, Pasha, Pomegranate, Seven Hills, Tulip
  streets: Atatürk, Cumhuriyet, İstiklal, İnönü, Gazi, Fatih, Mimar Sinan, Hürriyet, Çarşı, Barbaros
  addresses: '{street} {Caddesi|Sokak} No: {1-120}'
  buildings: villa

greek:
  where: GR, CY
  modest: '{word} {Rooms|Studios|Inn}, Pension {word}'
  words: Aegeon, Afroditi, Alkyon, Anemos, Apollon, Ariadne, Artemis, Athina, Avra, Delfini, Electra, Galini, Hermes, Ilios, Kalypso, Kastro, Meltemi, Nefeli, Odysseas, Poseidon, Selini, Thalassa
  motifs: Amphora, Blue Dome, Caryatid, Laurel, Lemon Tree, Marble House, Olive Grove, Windmill
  streets: Ermou, Athinas, Venizelou, Kolokotroni, Mitropoleos, Apollonos, Agiou Nikolaou, Dimokratias
  addresses: '{street} {1-110}'
  buildings: villa

italian:
  where: IT, SM, VA, MT
  names: Hotel {word}, Hotel {motif}, Albergo {word}, Residenza {word}, {Villa|Casa} {word}
  grand: Grand Hotel {word}, Palazzo {word}, {Relais|Palazzo|Dimora} {motif}
  modest: '{Albergo|Locanda} {motif}, {Pensione|Locanda} {word}'
  words: >-
    Alighieri, Ariosto, Aurora, Bellini, Belvedere, Bernini, Botticelli, Bramante, Canova, Caravaggio,
    Colonna, Donatello, Farnese, Flora, Galileo, Giotto, Leopardi, Manzoni, Margherita, Minerva,
    Palladio, Petrarca, Puccini, Raffaello, Rossini, Tiziano, Verdi, Vivaldi
  motifs: degli Artisti, degli Aranci, dei Fiori, dei Mercanti, del Borgo, del Corso, del Sole, del Teatro, della Fontana, della Posta, della Torre, delle Muse, delle Rose
  streets: Roma, Garibaldi, Cavour, Mazzini, Dante, Vittorio Emanuele, Marconi, Nazionale, San Francesco, XX Settembre, Carducci
  addresses: '{Via|Via|Via|Corso|Piazza} {street} {1-140}'
  sides: Centro, Nord, Est, Sud, Ovest
  buildings: villa, villa, villa, mansard

spanish:
  where: ES, AD, MX, AR, CL, CO, PE, VE, EC, BO, PY, UY, CR, PA, GT, HN, SV, NI, CU, DO, PR, GQ
  names: Hotel {word}, Hotel {motif}, Casa {word}, Hotel {word} {Plaza|Real|Centro}, Posada {motif}
  grand: Gran Hotel {word}, Palacio {word}, Hotel Boutique {motif}, {word} Suites
  modest: '{Hostal|Posada|Pensión} {word}, Hostal {motif}'
  words: >-
    Alameda, Alcázar, Altamira, Aurora, Azahar, Bellavista, Calderón, Cervantes, Colón, Esmeralda,
    Galdós, Goya, Imperial, Lorca, Machado, Mirador, Miraflores, Murillo, Neruda, Quevedo, San Marcos,
    Santa Clara, Santa Lucía, Sorolla, Velázquez
  motifs: El Carmen, El Jardín, El Patio, La Casona, La Fuente, La Merced, La Muralla, Las Palmas, Las Rosas, Los Arcos, Los Naranjos, Los Olivos, del Sol
  streets: Mayor, Real, San Martín, Bolívar, Independencia, Constitución, Libertad, San Francisco, Santa Ana, Victoria, La Paz
  addresses: '{Calle|Calle|Avenida} {street} {1-180}'
  sides: Centro, Norte, Este, Sur, Oeste
  buildings: villa, villa, villa, mansard

portuguese:
  where: PT, BR, AO, MZ, CV, GW, ST
  names: Hotel {word}, Hotel {motif}, Casa {motif}, {word} {Park|Plaza} Hotel, Hotel {word} {town}
  grand: Grande Hotel {word}, {word} Palace, {Solar|Palácio|Quinta} {motif}
  modest: '{Pousada|Residencial|Pensão} {word}, Pousada {motif}'
  words: Alvorada, Atlântico, Aurora, Bela Vista, Boa Viagem, Camões, Caravela, Dom Pedro, Estrela, Girassol, Horizonte, Imperial, Infante, Miradouro, Primavera, Santa Clara, São Bento, São Jorge
  motifs: da Fonte, da Praça, da Sé, das Flores, das Laranjeiras, das Palmeiras, do Carmo, do Jardim, do Sol, dos Arcos, dos Azulejos, dos Navegantes, dos Poetas
  streets: Augusta, Santa Catarina, São João, Dom Pedro, Santo António, Vasco da Gama, Castelo Branco, Direita, Boa Vista
  addresses: '{Rua|Rua|Avenida} {street} {1-400}'
  sides: Centro, Norte, Leste, Sul, Oeste
  buildings: villa

dutch:
  where: NL, SR, AW, CW
  names: Hotel {word}, Hotel {motif}, {Stadshotel|Parkhotel} {word}, Hotel {word} {town}
  grand: Grand Hotel {word}, Huis {word}, Boutique Hotel {motif}
  modest: '{Herberg|Logement|Pension} {motif}, Pension {word}'
  words: Bellevue, Erasmus, Frans Hals, Huygens, Jan Steen, Juliana, Mondriaan, Nassau, Oranje, Rembrandt, Ruysdael, Spinoza, Vermeer, Vondel, Wilhelmina
  motifs: De Beurs, De Gouden Leeuw, De Kroon, De Linde, De Molen, De Reiger, De Tulp, De Waag, De Zwaan, Het Anker, Het Pakhuis
  streets: Kerkstraat, Herengracht, Hoogstraat, Julianalaan, Marktplein, Molenweg, Nieuwstraat, Prinsengracht, Singel, Stationsplein
  addresses: '{street} {1-220}'
  sides: Centrum, Noord, Oost, Zuid, West
  buildings: townhouse

nordic:
  where: SE, NO, DK, FI, IS, FO, GL, AX, SJ
  names: Hotel {word}, Hotel {motif}, {word} {Park|City} Hotel, Hotel {word} {town}
  grand: Grand Hotel {word}, Villa {word}, {motif} Boutique Hotel
  modest: Pensionat {word}, {motif} Guesthouse
  words: Astrid, Aurora, Birger, Borealis, Christian, Dagmar, Freja, Hansa, Ingrid, Kung Karl, Odin, Polaris, Saga, Skandia, Thor, Viking
  motifs: Ankaret, Björken, Fyrtårnet, Kronan, Linnea, Nordlys, Solgården, Stjärnan, Svanen
  streets: Storgatan, Kungsgatan, Kirkegata, Drottninggatan, Nørregade, Parkveien, Strandgata, Torget, Vestergade
  addresses: '{street} {1-80}'
  sides: City, Nord, Øst, Syd, Vest
  buildings: townhouse, townhouse, chalet

slavic:
  where: PL, CZ, SK, SI, HR, RS, BA, ME, MK
  names: Hotel {word}, Hotel {motif}, Hotel {word} {town}, {Park|Art} Hotel {word}
  grand: Grand Hotel {word}, {word} {Palace|Residence}, Boutique Hotel {motif}
  modest: '{Pension|Vila|Aparthotel} {word}, Pension {motif}'
  words: Adria, Amber, Astoria, Bohemia, Central, Chopin, Europa, Jadran, Jantar, Kopernik, Korona, Lipa, Luna, Merkur, Morava, Orion, Panorama, Slavia, Sokol, Tatra, Vesna, Zora
  motifs: Black Eagle, Golden Key, Golden Well, Old Mill, Red Lion, Three Crowns, Three Storks, White Swan
  streets: Zamkowa, Lipová, Dlouhá, Mostová, Parkowa, Školská, Kolejowa, Národní, Ogrodowa, Zahradní
  addresses: '{street} {1-90}'
  buildings: townhouse, mansard

african:
  where: ZA, KE, TZ, UG, NG, GH, ZM, ZW, BW, NA, MW, RW, ET, SL, LR, GM, LS, SZ, SS, MU, SC
  names: '{word} Hotel, The {word} {town}, {motif} Hotel, {word} {Court|Gardens|House}'
  modest: '{word} {Lodge|Guest House|Inn}, {motif} {Lodge|Inn}'
  words: Acacia, Aloe, Baobab, Ebony, Flame Tree, Impala, Jacaranda, Kudu, Mahogany, Marula, Mimosa, Mopane, Oryx, Sable, Savanna, Sunbird, Tamarind, Weaver
  motifs: Blue Crane, Crested Eagle, Equator, Golden Hill, Green Valley, Heritage, Hilltop, Palm Grove, Sundowner
  buildings: villa, pavilion
