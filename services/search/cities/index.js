import {loadCityList} from './list';
import {lookUpCities} from './lookup';

export const findCities = async (query, limit) => lookUpCities(await loadCityList(), query, limit);
