// The preview has no require(), and Jest no import().
export const loadCityList = async () =>
    (await import('../../../assets/cities/cities.json')).default;
