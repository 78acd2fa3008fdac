# The great cities, under the name that their hotels use.
#   id         The GeoNames id
#   small      Whether the small sample holds the city
#   areas      Busiest first: [latitude, longitude, length km, width km, bearing of the length]
#   the rest   [latitude, longitude, other names…]. Airports only draw hotels to them.

Paris:
  id: 2988507
  hotels: 2480
  small: true
  areas:
    Opéra: [48.8722, 2.3365, 1.7, 1.2, 100]
    Le Marais: [48.8585, 2.3605, 1.5, 1.3, 150]
    Champs-Élysées: [48.8708, 2.3045, 1.8, 1.1, 115]
    Saint-Germain: [48.8535, 2.3325, 1.3, 1, 110]
    Latin Quarter: [48.847, 2.3485, 1.3, 1.1, 160]
    Montmartre: [48.8868, 2.3395, 1.5, 1, 90]
    Montparnasse: [48.8405, 2.3245, 1.5, 1.1, 115]
    Invalides: [48.857, 2.3075, 1.6, 1.1, 80]
    Bastille: [48.8535, 2.3765, 1.3, 1.1, 110]
  landmarks:
    Eiffel Tower: [48.85826, 2.2945, Tour Eiffel]
    Louvre Museum: [48.86102, 2.33586, Musée du Louvre]
    Notre-Dame: [48.85297, 2.3499, Notre-Dame de Paris]
    Arc de Triomphe: [48.87378, 2.29504]
    Sacré-Cœur: [48.8867, 2.3431, Basilique du Sacré-Cœur]
    Musée d'Orsay: [48.86, 2.3266, Orsay Museum]
    Luxembourg Gardens: [48.8462, 2.3372, Jardin du Luxembourg]
  stations:
    Gare du Nord: [48.8809, 2.3553, Paris Nord]
    Gare de Lyon: [48.8443, 2.3744]
    Gare Saint-Lazare: [48.8763, 2.3254]
  airports: { CDG Airport: [49.0097, 2.5479], Orly Airport: [48.7262, 2.3652] }

London:
  id: 2643743
  hotels: 1850
  small: true
  areas:
    Bloomsbury: [51.5222, -0.1255, 1.4, 1.1, 60]
    Covent Garden: [51.5125, -0.1225, 0.9, 0.7, 55]
    Kensington: [51.4965, -0.187, 2.2, 1.4, 100]
    Paddington: [51.5152, -0.179, 1.7, 0.9, 75]
    Westminster: [51.4975, -0.1365, 1.5, 1.1, 70]
    Mayfair: [51.5098, -0.148, 1.1, 1, 60]
    Soho: [51.5136, -0.135, 0.8, 0.7, 70]
    South Bank: [51.5035, -0.105, 1.9, 0.7, 85]
    Shoreditch: [51.5255, -0.079, 1.2, 1, 10]
  landmarks:
    Big Ben: [51.5007, -0.1246, Houses of Parliament]
    Buckingham Palace: [51.5014, -0.1419]
    British Museum: [51.5194, -0.127]
    Tower of London: [51.5081, -0.0759]
    London Eye: [51.5033, -0.1196]
    St Paul's Cathedral: [51.5138, -0.0984]
  stations:
    King's Cross Station: [51.5316, -0.1236]
    Paddington Station: [51.5167, -0.1769]
    Waterloo Station: [51.5031, -0.1132]
  airports: { Heathrow: [51.47, -0.4543], Gatwick: [51.1537, -0.1821] }

New York:
  id: 5128581
  hotels: 1250
  small: true
  areas:
    Theater District: [40.7595, -73.9865, 1.4, 1, 29]
    Midtown East: [40.7545, -73.9725, 1.7, 0.9, 29]
    Chelsea: [40.7455, -73.9985, 1.4, 1.3, 29]
    SoHo: [40.7235, -74.0015, 0.9, 0.8, 33]
    Financial District: [40.7075, -74.0095, 1.2, 0.9, 35]
    Greenwich Village: [40.7335, -74.0005, 1.5, 0.9, 119]
    Upper West Side: [40.787, -73.9755, 3, 0.9, 29]
    Upper East Side: [40.7735, -73.957, 2.6, 1.2, 29]
    Williamsburg: [40.7155, -73.957, 1.8, 1.4, 35]
  landmarks:
    Times Square: [40.758, -73.9855]
    Empire State Building: [40.7484, -73.9857]
    Central Park: [40.7812, -73.9665]
    Rockefeller Center: [40.7587, -73.9787]
    One World Trade Center: [40.7127, -74.0134, Freedom Tower]
    Brooklyn Bridge: [40.7061, -73.9969]
  stations:
    Grand Central Terminal: [40.7527, -73.9772, Grand Central Station]
    Penn Station: [40.7506, -73.9935, Pennsylvania Station]
  airports: { JFK Airport: [40.6413, -73.7781], LaGuardia: [40.7769, -73.874] }

Tokyo:
  id: 1850147
  hotels: 1750
  small: true
  areas:
    Shinjuku: [35.692, 139.7005, 2, 1.6, 90]
    Ginza: [35.671, 139.765, 1.3, 0.9, 40]
    Asakusa: [35.7135, 139.794, 1.4, 1, 20]
    Shibuya: [35.66, 139.7005, 1.6, 1.4, 20]
    Ueno: [35.711, 139.776, 1.6, 1, 15]
    Akasaka: [35.6735, 139.7365, 1.2, 1, 150]
    Roppongi: [35.6622, 139.7325, 1.2, 1, 60]
    Marunouchi: [35.6815, 139.7655, 1.2, 0.8, 15]
    Ikebukuro: [35.7305, 139.712, 1.6, 1.2, 100]
  landmarks:
    Tokyo Tower: [35.6586, 139.7454, 東京タワー]
    Tokyo Skytree: [35.7101, 139.8107, 東京スカイツリー]
    Sensō-ji: [35.7148, 139.7967, Sensoji Temple, 浅草寺]
    Meiji Shrine: [35.6764, 139.6993, Meiji Jingu, 明治神宮]
    Shibuya Crossing: [35.6595, 139.7005]
  stations:
    Shinjuku Station: [35.6896, 139.7006, 新宿駅]
    Tokyo Station: [35.6812, 139.7671, 東京駅]
    Shinagawa Station: [35.6285, 139.7388, 品川駅]
  airports: { Haneda: [35.5494, 139.7798], Narita: [35.772, 140.3929] }

Vienna:
  id: 2761369
  hotels: 640
  small: true
  areas:
    Innere Stadt: [48.2088, 16.3705, 1.8, 1.6, 130]
    Leopoldstadt: [48.2185, 16.387, 1.9, 1.2, 135]
    Neubau: [48.2028, 16.3475, 1.5, 0.8, 85]
    Mariahilf: [48.1948, 16.3495, 1.7, 0.6, 65]
    Wieden: [48.1925, 16.3695, 1.3, 1.1, 160]
    Landstraße: [48.2, 16.3925, 1.8, 1.3, 140]
    Josefstadt: [48.211, 16.347, 1.1, 0.8, 90]
  landmarks:
    St Stephen's Cathedral: [48.2085, 16.3731, Stephansdom]
    Schönbrunn Palace: [48.1858, 16.3128, Schloss Schönbrunn]
    Hofburg: [48.2066, 16.3655]
    Vienna State Opera: [48.2032, 16.3691, Wiener Staatsoper]
    Belvedere Palace: [48.1915, 16.3809, Schloss Belvedere]
  stations:
    Wien Hauptbahnhof: [48.1852, 16.3761, Vienna Central Station]
    Wien Westbahnhof: [48.1967, 16.3378]
  airports: { Airport: [48.1103, 16.5697] }

Honolulu:
  id: 5856195
  hotels: 540
  small: true
  areas:
    Waikiki: [21.2805, -157.8285, 2.4, 0.8, 125]
    Ala Moana: [21.2935, -157.8435, 1.2, 0.8, 115]
    Kakaʻako: [21.2975, -157.857, 1.3, 0.9, 125]
    Downtown: [21.31, -157.8605, 1.2, 0.9, 145]
    Kapahulu: [21.277, -157.8115, 1.4, 0.8, 15]
  landmarks:
    Waikiki Beach: [21.2762, -157.8271]
    Diamond Head: [21.262, -157.806, Lēʻahi]
    ʻIolani Palace: [21.3068, -157.8588]
    Ala Moana Center: [21.2911, -157.8435]
  airports: { Airport: [21.3245, -157.9251] }

Auckland:
  id: 2193733
  hotels: 540
  small: true
  areas:
    Queen Street: [-36.8515, 174.7645, 1.4, 0.8, 20]
    Viaduct Harbour: [-36.8445, 174.7575, 0.9, 0.6, 105]
    Parnell: [-36.855, 174.7815, 1.4, 0.9, 10]
    Ponsonby: [-36.8525, 174.7425, 1.5, 1.1, 160]
    Newmarket: [-36.8695, 174.7775, 1.1, 0.9, 10]
    Devonport: [-36.8275, 174.798, 1.5, 1, 80]
  landmarks:
    Sky Tower: [-36.8484, 174.7622]
    Auckland Museum: [-36.8603, 174.7778, Tāmaki Paenga Hira]
    Eden Park: [-36.875, 174.7448]
  stations:
    Waitematā Station: [-36.8442, 174.7678, Britomart]
  airports: { Airport: [-37.0082, 174.785] }

Jakarta:
  id: 1642911
  hotels: 1020
  small: true
  areas:
    Thamrin: [-6.19, 106.8215, 2, 0.9, 0]
    Menteng: [-6.196, 106.836, 2.2, 1.7, 120]
    Kuningan: [-6.2265, 106.8295, 2.5, 1.4, 170]
    Senayan: [-6.2235, 106.804, 2, 1.6, 50]
    Kemang: [-6.2635, 106.8155, 2.2, 1.1, 0]
    Kota Tua: [-6.137, 106.8135, 1.6, 1.1, 170]
  landmarks:
    National Monument: [-6.1754, 106.8272, Monas, Monumen Nasional]
    Istiqlal Mosque: [-6.1702, 106.8314, Masjid Istiqlal]
    Fatahillah Square: [-6.1347, 106.8133, Taman Fatahillah]
  stations:
    Gambir Station: [-6.1767, 106.8306, Stasiun Gambir]
  airports: { Airport: [-6.1256, 106.6559] }

Rome:
  id: 3169070
  hotels: 1500
  areas:
    Esquilino: [41.8975, 12.5035, 1.6, 1, 140]
    Centro Storico: [41.8985, 12.4735, 1.2, 1.1, 100]
    Tridente: [41.9065, 12.4805, 1.1, 0.7, 160]
    Monti: [41.8955, 12.4915, 1, 0.8, 50]
    Trastevere: [41.8875, 12.469, 1.3, 1, 10]
    Prati: [41.909, 12.4615, 1.5, 0.9, 75]
  landmarks:
    Colosseum: [41.8902, 12.4922, Colosseo]
    Trevi Fountain: [41.9009, 12.4833, Fontana di Trevi]
    Pantheon: [41.8986, 12.4769]
    Spanish Steps: [41.906, 12.4828, Piazza di Spagna]
    Piazza Navona: [41.8992, 12.4731]
  stations:
    Roma Termini: [41.901, 12.5018, Termini Station]
  airports: { Fiumicino: [41.8003, 12.2389] }

Barcelona:
  id: 3128760
  hotels: 980
  areas:
    Eixample: [41.3925, 2.1625, 2.6, 1.2, 45]
    Gothic Quarter: [41.3818, 2.1765, 1.1, 0.6, 140]
    El Raval: [41.3795, 2.168, 1.2, 0.7, 135]
    El Born: [41.3858, 2.1825, 0.9, 0.6, 135]
    Gràcia: [41.4045, 2.1565, 1.3, 1.1, 45]
    Barceloneta: [41.3805, 2.19, 0.8, 0.5, 30]
    Poblenou: [41.401, 2.201, 1.7, 1.2, 45]
  landmarks:
    Sagrada Família: [41.4036, 2.1744]
    Park Güell: [41.4145, 2.1527, Parc Güell]
    Casa Batlló: [41.3917, 2.1649]
    La Rambla: [41.3809, 2.1734, Las Ramblas]
    Camp Nou: [41.3809, 2.1228]
  stations:
    Barcelona Sants: [41.3791, 2.14, Sants Station]
  airports: { Airport: [41.2974, 2.0833] }

Madrid:
  id: 3117735
  hotels: 940
  areas:
    Sol: [40.4175, -3.7045, 0.9, 0.7, 90]
    Salamanca: [40.4285, -3.6815, 1.7, 1.2, 5]
    Las Letras: [40.4138, -3.6975, 0.7, 0.6, 120]
    Malasaña: [40.4255, -3.7055, 0.9, 0.8, 10]
    Chueca: [40.4232, -3.6965, 0.9, 0.7, 15]
    La Latina: [40.411, -3.7105, 0.8, 0.7, 10]
  landmarks:
    Prado Museum: [40.4138, -3.6921, Museo del Prado]
    Royal Palace of Madrid: [40.418, -3.7143, Palacio Real]
    Plaza Mayor: [40.4155, -3.7074]
    Retiro Park: [40.4153, -3.6845, El Retiro]
  stations:
    Atocha Station: [40.4066, -3.6893]
  airports: { Airport: [40.4722, -3.5608] }

Berlin:
  id: 2950159
  hotels: 920
  areas:
    Mitte: [52.5195, 13.3985, 2.5, 1.9, 80]
    Charlottenburg: [52.5055, 13.315, 2.7, 1.6, 80]
    Kreuzberg: [52.4975, 13.408, 3.2, 1.5, 90]
    Prenzlauer Berg: [52.54, 13.42, 2.3, 1.8, 120]
    Friedrichshain: [52.5135, 13.4525, 2.2, 1.6, 105]
    Schöneberg: [52.4915, 13.351, 2, 1.6, 10]
  landmarks:
    Brandenburg Gate: [52.5163, 13.3777, Brandenburger Tor]
    Museum Island: [52.5202, 13.3986, Museumsinsel]
    Alexanderplatz: [52.5219, 13.4132]
    Checkpoint Charlie: [52.5074, 13.3904]
  stations:
    Berlin Hauptbahnhof: [52.5251, 13.3694, Berlin Central Station]
  airports: { Airport: [52.3667, 13.5033] }

Amsterdam:
  id: 2759794
  hotels: 640
  areas:
    Old Centre: [52.3735, 4.896, 1.2, 0.9, 25]
    Canal Ring: [52.3642, 4.8925, 1.5, 0.6, 100]
    Museum Quarter: [52.356, 4.8765, 1.3, 0.8, 60]
    Jordaan: [52.3765, 4.8805, 1.7, 0.6, 15]
    De Pijp: [52.3535, 4.8965, 1.3, 0.8, 80]
    Plantage: [52.366, 4.9125, 1.1, 0.7, 120]
  landmarks:
    Rijksmuseum: [52.36, 4.8852]
    Anne Frank House: [52.3752, 4.884, Anne Frank Huis]
    Van Gogh Museum: [52.3584, 4.8811]
    Dam Square: [52.3731, 4.8926]
  stations:
    Amsterdam Centraal: [52.3789, 4.9003, Amsterdam Central Station]
  airports: { Schiphol: [52.3105, 4.7683] }

Lisbon:
  id: 2267057
  hotels: 620
  areas:
    Baixa: [38.7115, -9.1378, 0.9, 0.45, 165]
    Avenida da Liberdade: [38.7215, -9.1465, 1.4, 0.7, 145]
    Bairro Alto: [38.7125, -9.1455, 0.8, 0.6, 0]
    Alfama: [38.7122, -9.1295, 0.9, 0.55, 55]
    Saldanha: [38.735, -9.1455, 1.3, 1, 165]
    Belém: [38.6995, -9.2045, 1.8, 0.8, 80]
  landmarks:
    São Jorge Castle: [38.7139, -9.1335, Castelo de São Jorge]
    Praça do Comércio: [38.7076, -9.1365]
    Jerónimos Monastery: [38.6979, -9.2067, Mosteiro dos Jerónimos]
  stations:
    Rossio Station: [38.7144, -9.1409]
    Oriente Station: [38.7678, -9.099, Gare do Oriente]
  airports: { Airport: [38.7742, -9.1342] }

Prague:
  id: 3067696
  hotels: 780
  areas:
    Old Town: [50.0875, 14.4215, 1.1, 1, 60]
    New Town: [50.078, 14.4245, 1.5, 1, 35]
    Malá Strana: [50.086, 14.4035, 1.1, 0.7, 10]
    Vinohrady: [50.0755, 14.4455, 1.7, 1, 90]
    Karlín: [50.0925, 14.4505, 1.6, 0.6, 70]
    Smíchov: [50.0705, 14.403, 1.5, 0.9, 170]
  landmarks:
    Charles Bridge: [50.0865, 14.4114, Karlův most]
    Prague Castle: [50.0909, 14.4005, Pražský hrad]
    Old Town Square: [50.0875, 14.4213, Staroměstské náměstí]
    Wenceslas Square: [50.0814, 14.4275, Václavské náměstí]
  stations:
    Prague Main Station: [50.0831, 14.4353, Praha hlavní nádraží]
  airports: { Airport: [50.1008, 14.26] }

Istanbul:
  id: 745044
  hotels: 1700
  areas:
    Sultanahmet: [41.006, 28.976, 1.2, 0.9, 55]
    Beyoğlu: [41.0345, 28.981, 1.4, 0.9, 55]
    Laleli: [41.0095, 28.956, 1.2, 0.8, 90]
    Karaköy: [41.0248, 28.975, 0.9, 0.6, 60]
    Şişli: [41.055, 28.989, 1.8, 1.1, 10]
    Beşiktaş: [41.0455, 29.0065, 1.4, 0.9, 65]
    Kadıköy: [40.9875, 29.029, 1.5, 1.2, 10]
  landmarks:
    Hagia Sophia: [41.0086, 28.9802, Ayasofya]
    Blue Mosque: [41.0054, 28.9768, Sultanahmet Camii]
    Grand Bazaar: [41.0107, 28.9681, Kapalıçarşı]
    Galata Tower: [41.0256, 28.9742, Galata Kulesi]
  stations:
    Sirkeci Station: [41.0152, 28.9764]
  airports: { Airport: [41.2753, 28.7519] }

Dubai:
  id: 292223
  hotels: 950
  areas:
    Downtown Dubai: [25.195, 55.2755, 1.9, 1.4, 35]
    Dubai Marina: [25.0805, 55.1415, 3, 1.2, 40]
    Al Barsha: [25.109, 55.198, 2.4, 1.6, 50]
    Business Bay: [25.1825, 55.268, 2.4, 1.3, 110]
    Deira: [25.2685, 55.318, 2.8, 1.7, 130]
    Bur Dubai: [25.2535, 55.2955, 2, 1.6, 30]
  landmarks:
    Burj Khalifa: [25.1972, 55.2744]
    Dubai Mall: [25.1985, 55.2796]
    Mall of the Emirates: [25.1181, 55.2006]
    Gold Souk: [25.27, 55.2973]
  stations:
    Union Metro Station: [25.2663, 55.3139]
  airports: { Airport: [25.2532, 55.3657] }

Singapore:
  id: 1880252
  hotels: 640
  areas:
    Orchard: [1.304, 103.833, 2, 0.9, 115]
    Bugis: [1.2995, 103.8565, 1.3, 0.8, 45]
    Chinatown: [1.281, 103.8435, 1.1, 0.8, 25]
    Marina Bay: [1.2835, 103.8565, 1.6, 1.1, 20]
    Little India: [1.3095, 103.853, 1.2, 0.7, 35]
    Clarke Quay: [1.2905, 103.843, 1.2, 0.6, 100]
  landmarks:
    Gardens by the Bay: [1.2816, 103.8636]
    Merlion Park: [1.2868, 103.8545]
    Singapore Botanic Gardens: [1.3138, 103.8159]
  stations:
    Raffles Place Station: [1.284, 103.8515]
  airports: { Changi: [1.3644, 103.9915] }

Bangkok:
  id: 1609350
  hotels: 1650
  areas:
    Sukhumvit: [13.7365, 100.562, 2.8, 1.4, 120]
    Silom: [13.7255, 100.528, 2.1, 1, 65]
    Siam: [13.7445, 100.536, 1.7, 0.8, 100]
    Banglamphu: [13.7595, 100.4985, 1.1, 0.9, 110]
    Pratunam: [13.7535, 100.54, 1.3, 0.8, 100]
    Yaowarat: [13.7405, 100.5095, 1.4, 0.7, 130]
  landmarks:
    Grand Palace: [13.75, 100.4913, พระบรมมหาราชวัง]
    Wat Arun: [13.7437, 100.4889, Temple of Dawn]
    Chatuchak Market: [13.7999, 100.5505]
    Lumphini Park: [13.7314, 100.5414]
  stations:
    Hua Lamphong Station: [13.7392, 100.5169]
  airports: { Suvarnabhumi: [13.69, 100.7501] }

Hong Kong:
  id: 1819729
  hotels: 760
  building: tower
  areas:
    Tsim Sha Tsui: [22.2985, 114.1735, 1.2, 0.9, 70]
    Causeway Bay: [22.28, 114.186, 1, 0.7, 60]
    Wan Chai: [22.2775, 114.1735, 1.2, 0.8, 85]
    Mong Kok: [22.3185, 114.1695, 1.4, 0.8, 170]
    Central: [22.2815, 114.158, 1, 0.7, 125]
    Sheung Wan: [22.286, 114.149, 0.9, 0.6, 105]
  landmarks:
    Victoria Peak: [22.2759, 114.1455, The Peak, 太平山]
    Temple Street Night Market: [22.3066, 114.1699]
    Man Mo Temple: [22.284, 114.1502]
  stations:
    West Kowloon Station: [22.3036, 114.165]
  airports: { Airport: [22.308, 113.9185] }

Seoul:
  id: 1835848
  hotels: 1150
  areas:
    Myeongdong: [37.5635, 126.985, 1.2, 0.8, 90]
    Gangnam: [37.502, 127.036, 2.8, 1.7, 70]
    Insadong: [37.574, 126.9865, 1, 0.9, 160]
    Hongdae: [37.555, 126.923, 1.5, 1.1, 45]
    Dongdaemun: [37.568, 127.008, 1.3, 1, 90]
    Itaewon: [37.5345, 126.9945, 1.4, 0.8, 75]
  landmarks:
    Gyeongbokgung Palace: [37.5796, 126.977, 경복궁]
    N Seoul Tower: [37.5512, 126.9882, Namsan Tower]
    Bukchon Hanok Village: [37.5826, 126.9836]
  stations:
    Seoul Station: [37.5547, 126.9707, 서울역]
  airports: { Gimpo: [37.5583, 126.7906] }

Sydney:
  id: 2147714
  hotels: 620
  areas:
    City Centre: [-33.8695, 151.2085, 1.4, 0.7, 0]
    Darling Harbour: [-33.8735, 151.1975, 1.1, 0.7, 160]
    The Rocks: [-33.859, 151.2075, 0.7, 0.5, 15]
    Surry Hills: [-33.8855, 151.212, 1.3, 0.9, 10]
    Potts Point: [-33.872, 151.2245, 1.1, 0.6, 10]
    Bondi Beach: [-33.8895, 151.2715, 1.3, 1, 50]
  landmarks:
    Sydney Opera House: [-33.8568, 151.2153]
    Sydney Harbour Bridge: [-33.8523, 151.2108]
    Queen Victoria Building: [-33.8718, 151.2067]
  stations:
    Sydney Central Station: [-33.8832, 151.2063]
  airports: { Airport: [-33.9399, 151.1753] }

San Francisco:
  id: 5391959
  hotels: 580
  areas:
    Union Square: [37.7875, -122.4085, 0.9, 0.6, 81]
    SoMa: [37.7795, -122.4025, 1.9, 1, 45]
    Fisherman's Wharf: [37.8065, -122.416, 1.2, 0.5, 85]
    Nob Hill: [37.793, -122.416, 1, 0.7, 81]
    Embarcadero: [37.7945, -122.3985, 1.1, 0.8, 150]
    Marina District: [37.8015, -122.4365, 1.6, 0.8, 81]
  landmarks:
    Golden Gate Bridge: [37.8199, -122.4783]
    Ferry Building: [37.7955, -122.3937]
    Moscone Center: [37.7842, -122.4016]
    Coit Tower: [37.8024, -122.4058]
  stations:
    Powell Street Station: [37.7844, -122.4079]
  airports: { Airport: [37.6213, -122.379] }

Los Angeles:
  id: 5368361
  hotels: 900
  areas:
    Downtown LA: [34.047, -118.253, 2.9, 2, 38]
    Hollywood: [34.099, -118.33, 3.2, 1.6, 90]
    Koreatown: [34.061, -118.301, 2.3, 1.9, 90]
    Fairfax: [34.076, -118.362, 2.4, 1.8, 90]
    Westwood: [34.059, -118.441, 2.2, 1.8, 145]
    Venice Beach: [33.989, -118.466, 2.3, 1.4, 145]
  landmarks:
    Hollywood Walk of Fame: [34.1016, -118.3336]
    Griffith Observatory: [34.1184, -118.3004]
    Getty Center: [34.078, -118.4741]
    Walt Disney Concert Hall: [34.0553, -118.2498]
  stations:
    Los Angeles Union Station: [34.0562, -118.2365]
  airports: { LAX: [33.9416, -118.4085] }

Mexico City:
  id: 3530597
  hotels: 820
  areas:
    Centro Histórico: [19.4335, -99.1365, 1.9, 1.6, 98]
    Zona Rosa: [19.4265, -99.163, 1.6, 0.8, 62]
    Polanco: [19.433, -99.195, 2.4, 1.1, 92]
    Roma: [19.4155, -99.161, 1.6, 1.1, 170]
    Condesa: [19.4115, -99.174, 1.4, 1.1, 20]
    Coyoacán: [19.3505, -99.1625, 1.8, 1.5, 90]
  landmarks:
    Zócalo: [19.4326, -99.1332, Plaza de la Constitución]
    Palacio de Bellas Artes: [19.4352, -99.1412]
    Chapultepec Castle: [19.4204, -99.1819, Castillo de Chapultepec]
    Frida Kahlo Museum: [19.3551, -99.1625, Casa Azul]
  stations:
    Buenavista Station: [19.4475, -99.1522]
  airports: { Aeropuerto: [19.4361, -99.0719] }

Rio de Janeiro:
  id: 3451190
  hotels: 680
  areas:
    Copacabana: [-22.9705, -43.1865, 3, 0.8, 40]
    Ipanema: [-22.984, -43.2045, 1.9, 0.6, 92]
    Centro: [-22.9055, -43.179, 1.6, 1.3, 160]
    Botafogo: [-22.951, -43.187, 1.6, 1.2, 65]
    Leblon: [-22.984, -43.2235, 1.3, 0.8, 80]
    Santa Teresa: [-22.9215, -43.1875, 1.4, 0.9, 45]
  landmarks:
    Christ the Redeemer: [-22.9519, -43.2105, Cristo Redentor]
    Sugarloaf Mountain: [-22.9492, -43.1545, Pão de Açúcar]
    Maracanã Stadium: [-22.9121, -43.2302]
  stations:
    Central do Brasil: [-22.9035, -43.1913]
  airports: { Galeão: [-22.809, -43.2506] }

Buenos Aires:
  id: 3435910
  hotels: 700
  areas:
    Microcentro: [-34.6025, -58.3775, 1.5, 1.1, 0]
    Palermo: [-34.5855, -58.428, 2.4, 1.8, 130]
    Recoleta: [-34.589, -58.394, 1.7, 1.3, 130]
    San Telmo: [-34.6205, -58.3725, 1.2, 0.9, 0]
    Puerto Madero: [-34.611, -58.3625, 2, 0.6, 172]
  landmarks:
    Obelisco: [-34.6037, -58.3816, Obelisk of Buenos Aires]
    Teatro Colón: [-34.6011, -58.3831]
    Casa Rosada: [-34.6081, -58.3703]
  stations:
    Retiro Station: [-34.5913, -58.3747]
  airports: { Ezeiza: [-34.8222, -58.5358] }

Cape Town:
  id: 3369157
  hotels: 580
  areas:
    City Bowl: [-33.9225, 18.42, 1.4, 1.1, 45]
    Waterfront: [-33.9065, 18.419, 1, 0.7, 10]
    Sea Point: [-33.917, 18.3885, 1.9, 0.7, 40]
    Gardens: [-33.9345, 18.411, 1.3, 1, 120]
    Green Point: [-33.909, 18.406, 1.3, 0.7, 110]
    Camps Bay: [-33.952, 18.3825, 1.5, 0.8, 0]
  landmarks:
    Table Mountain Cableway: [-33.9481, 18.403]
    Castle of Good Hope: [-33.9259, 18.4278]
    Kirstenbosch Gardens: [-33.9875, 18.4327]
  stations:
    Cape Town Station: [-33.9222, 18.4255]
  airports: { Airport: [-33.9715, 18.6021] }
