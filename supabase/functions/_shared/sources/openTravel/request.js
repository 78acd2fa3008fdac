import { Buffer } from 'node:buffer';
import { bearer } from '../request.js';
import { escapeXml } from './xml.js';

const OTA = 'http://www.opentravel.org/OTA/2003/05';
const SOAP = 'http://schemas.xmlsoap.org/soap/envelope/';
const SECURITY =
  'http://docs.oasis-open.org/wss/2004/01/oasis-200401-wss-wssecurity-secext-1.0.xsd';

// A key written `name:password` is a login; any other is a bearer token.
function loginOf(key = '') {
  const [, name, password] = /^([^:]+):(.*)$/.exec(key)?.map(escapeXml) ?? [];
  return name ? { name, password } : null;
}

// Systems disagree on whether a total covers one room or all those asked for, so we ask for one.
function availability({ hotelIds, checkIn, checkOut, guests, currency }, login) {
  const requestor = login
    ? `ID="${login.name}" MessagePassword="${login.password}"`
    : 'ID="Roomwren"';
  const hotels = hotelIds.map((id) => `<HotelRef HotelCode="${escapeXml(id)}"/>`).join('');
  return `<OTA_HotelAvailRQ xmlns="${OTA}" Version="1.0" EchoToken="${crypto.randomUUID()}"
  TimeStamp="${new Date().toISOString()}" PrimaryLangID="en" RequestedCurrency="${currency}"
  AvailRatesOnly="true">
  <POS><Source ISOCurrency="${currency}"><RequestorID Type="5" ${requestor}/></Source></POS>
  <AvailRequestSegments><AvailRequestSegment>
    <StayDateRange Start="${checkIn}" End="${checkOut}"/>
    <RoomStayCandidates><RoomStayCandidate Quantity="1">
      <GuestCounts><GuestCount AgeQualifyingCode="10" Count="${guests}"/></GuestCounts>
    </RoomStayCandidate></RoomStayCandidates>
    <HotelSearchCriteria><Criterion>${hotels}</Criterion></HotelSearchCriteria>
  </AvailRequestSegment></AvailRequestSegments>
</OTA_HotelAvailRQ>`;
}

const security = ({ name, password }) => `<Security xmlns="${SECURITY}"><UsernameToken>
  <Username>${name}</Username><Password>${password}</Password>
</UsernameToken></Security>`;

/** An OTA_HotelAvailRQ for one batch of hotels. */
export function plainRequest({ url }, key, batch) {
  const login = loginOf(key);
  const basic = login && { authorization: `Basic ${Buffer.from(key).toString('base64')}` };
  const headers = { ...(basic ?? bearer(key)), 'content-type': 'text/xml; charset=utf-8' };
  return { url, headers, body: availability(batch, login) };
}

/** The same in a SOAP 1.1 envelope. */
export function soapRequest(source, key, batch) {
  const { url, headers, body } = plainRequest(source, key, batch);
  const login = loginOf(key);
  return {
    url,
    headers: { ...headers, soapaction: '"OTA_HotelAvailRQ"' },
    body: `<soap:Envelope xmlns:soap="${SOAP}">
<soap:Header>${login ? security(login) : ''}</soap:Header>
<soap:Body>${body}</soap:Body>
</soap:Envelope>`,
  };
}
