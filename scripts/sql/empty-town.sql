-- Local use only: removes all content and accounts, and keeps what the migrations made.
truncate public.alerts, public.events, public.news_items, public.surveys, public.static_pages cascade;
delete from auth.users;
