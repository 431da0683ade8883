export { FavouritesScreen as default } from '@/screens/favourites/favourites-screen';
