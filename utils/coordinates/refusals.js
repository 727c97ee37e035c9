const MESSAGES = {
    empty: 'Enter coordinates, such as 48.8584, 2.2945',
    too_long: 'This text is over 4,000 characters long. Paste only the coordinates or the link.',
    not_coordinates: 'No coordinates found. Enter latitude and longitude, such as 48.8584, 2.2945.',
    latitude_range: 'Latitude must be between −90 and 90',
    longitude_range: 'Longitude must be between −180 and 180',
    minutes_range: 'Minutes and seconds must be from 0 to under 60, with decimals only in the last',
    one_number: 'This is only one coordinate. Enter both latitude and longitude.',
    unclear_comma:
        'A comma here could be a decimal mark or a separator. Write the pair like 48.8584, 2.2945.',
    unclear_dash:
        'A dash here could be a minus sign or a separator. Write the pair like 40.6892, -74.0445.',
    unclear_brackets:
        'Brackets around one number could mean that it is negative. Use a minus sign or remove them.',
    unclear_numbers:
        'It is unclear which numbers are the latitude and longitude. Enter only those.',
    unclear_order: 'Some programs write this form longitude first, so the order is unclear.',
    unclear_letter: 'O means east in some languages and west in others. Use E or W.',
    one_letter: 'Put N or S with the latitude and E or W with the longitude, or use signs only.',
    sign_and_letter: 'A sign and a compass letter disagree. Keep only one of them.',
    several_points: 'This holds more than one point. Paste only the one you want.',
    directions: 'This is a link to directions. Share the one place that you want instead.',
    short_link:
        'A short link holds no coordinates. Open it in a browser, then copy the full address.',
    cut_link: 'This link is cut short. Copy the whole address.',
    no_point_in_link:
        'This link holds no coordinates that the app can read. Copy the coordinates themselves.',
    short_plus_code:
        'A short Plus Code depends on its town. Use the full code, such as 8FW4V75V+9Q.',
    other_system:
        'These coordinates are on another grid or datum. Convert them to WGS 84 latitude and longitude.'
};

export const refuse = code => ({error: {code, message: MESSAGES[code]}});
