import { fold } from '../text';
import { airportCodes, findAirport, type Airport } from './table';

/** The table has no traffic figures, so this keeps Heathrow ahead of Biggin Hill. Busiest first, roughly. */
const BUSY_AIRPORTS =
  `ATL DXB DFW LHR HND DEN IST LAX ORD DEL CDG JFK CAN AMS PVG SIN MAD FRA ICN BKK PEK LAS MCO MIA CLT
  BCN SEA SFO EWR PHX IAH BOM HKG KUL CGK DOH MEX YYZ LGW MNL FCO MUC GRU BOS SYD BOG JED MSP FLL LGA DTW PHL SLC BWI IAD
  DCA SAN MEL ORY LIS DUB PMI ZRH VIE MAN CPH OSL ARN ATH MXP BRU STN BER DUS HAM HEL WAW PRG BUD GVA NCE AGP EDI BHX LTN
  OPO VCE NAP OTP SVO SAW AUH RUH CAI JNB CPT ADD NBO LOS CMN NRT KIX TPE SGN HAN DPS BLR HYD MAA CCU BNE PER AKL YVR YUL
  YYC HNL PDX AUS BNA CUN PTY LIM SCL EZE GIG CGH VCP`.split(/\s+/);

let index: { airport: Airport; city: string; words: string; size: number }[] | undefined;

function buildIndex() {
  return airportCodes().flatMap((iata) => {
    const airport = findAirport(iata);
    if (!airport) return [];
    const busy = BUSY_AIRPORTS.indexOf(iata);
    const size = busy >= 0 ? busy / BUSY_AIRPORTS.length : airport.name.includes('International') ? 3 : 4;
    return {
      airport,
      size,
      city: fold(airport.city),
      words: fold(` ${iata} ${airport.city} ${airport.name}`).replace(/[-–/]/g, ' '),
    };
  });
}

/** Airports whose code, city or name starts with what was typed, likeliest first. */
export function suggestAirports(typed: string, limit: number): Airport[] {
  const query = fold(typed.trim()).replace(/[-–/]/g, ' ');
  if (query.length < 2) return [];
  return (index ??= buildIndex())
    .filter(({ words }) => words.includes(` ${query}`))
    .map(({ airport, city, size }) => ({
      airport,
      rank: airport.iata === query ? -1 : size + (city.startsWith(query) ? 0 : 1.5),
    }))
    .sort((a, b) => a.rank - b.rank)
    .slice(0, limit)
    .map(({ airport }) => airport);
}
