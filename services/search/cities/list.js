// Required on demand, so that launch never pays for it.
export const loadCityList = async () => require('../../../assets/cities/cities.json');
