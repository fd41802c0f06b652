function defineCity(listingCount, monthlyDeskPrice, neighborhoodRows) {
  const neighborhoods = neighborhoodRows.map(([district, postalCode, lat, lng, street]) => ({
    district,
    postalCode,
    lat,
    lng,
    street,
  }));
  return { listingCount, monthlyDeskPrice, neighborhoods };
}

const CITIES = {
  newYork: defineCity(50, 620, [
    ["Flatiron", "10010", 40.7405, -73.9905, "W 22nd St"],
    ["SoHo", "10012", 40.7243, -73.9997, "Greene St"],
    ["Chelsea", "10001", 40.7478, -73.9985, "W 26th St"],
    ["Financial District", "10038", 40.7085, -74.0075, "John St"],
    ["Midtown", "10018", 40.7535, -73.9875, "W 39th St"],
    ["Dumbo", "11201", 40.7013, -73.9873, "Jay St"],
    ["Williamsburg", "11211", 40.7155, -73.9575, "N 6th St"],
  ]),
  sanFrancisco: defineCity(28, 590, [
    ["SoMa", "94107", 37.7815, -122.3955, "Bryant St"],
    ["Mission", "94110", 37.7599, -122.4198, "Valencia St"],
    ["Jackson Square", "94111", 37.7966, -122.4028, "Pacific Ave"],
    ["Hayes Valley", "94102", 37.7765, -122.4241, "Hayes St"],
  ]),
  chicago: defineCity(26, 410, [
    ["West Loop", "60607", 41.8864, -87.6521, "W Fulton Market"],
    ["River North", "60654", 41.8924, -87.6341, "W Ohio St"],
    ["The Loop", "60603", 41.8805, -87.6295, "W Monroe St"],
    ["Wicker Park", "60622", 41.9088, -87.6766, "N Milwaukee Ave"],
  ]),
  austin: defineCity(20, 430, [
    ["Downtown", "78701", 30.2685, -97.7428, "Congress Ave"],
    ["East Austin", "78702", 30.2625, -97.7245, "E 6th St"],
    ["South Congress", "78704", 30.2489, -97.7501, "S Congress Ave"],
  ]),
  boston: defineCity(18, 520, [
    ["Seaport", "02210", 42.3495, -71.0475, "Summer St"],
    ["Back Bay", "02116", 42.3503, -71.0791, "Newbury St"],
    ["Downtown", "02110", 42.3559, -71.0555, "Franklin St"],
  ]),
};

module.exports = { CITIES };
