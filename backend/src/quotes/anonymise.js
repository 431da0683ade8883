// Two decimals are about a kilometre.
const coarse = (degrees) => Math.round(degrees * 100) / 100;

const townOnly = ({ lat, lng, town, isAirport }) => ({
  lat: coarse(lat),
  lng: coarse(lng),
  label: null,
  address: town ?? '',
  placeId: null,
  isAirport,
  kind: 'town',
  town,
});

/** Deletes a user's unsent quotes, and leaves those of their rides with towns in place of places and no route. */
export async function anonymiseQuotes(trx, userId) {
  await trx
    .deleteFrom('quotes')
    .where('userId', '=', userId)
    .where('purgeAt', 'is not', null)
    .execute();

  const sentIds = trx.selectFrom('rides').select('quoteId').where('passengerId', '=', userId);
  const sent = await trx
    .selectFrom('quotes')
    .select(['id', 'body'])
    .where('id', 'in', sentIds)
    .execute();
  for (const { id, body } of sent) {
    const quote = JSON.parse(body);
    const anonymous = {
      ...quote,
      pickup: townOnly(quote.pickup),
      destination: townOnly(quote.destination),
      routePolyline: '',
      estimatedLegs: [],
      via: [],
    };
    await trx
      .updateTable('quotes')
      .set({ body: JSON.stringify(anonymous) })
      .where('id', '=', id)
      .execute();
  }
}
