-- Local use only: removes all content and accounts, and keeps what the migrations made.
truncate public.alerts, public.events, public.news_items, public.surveys, public.static_pages, public.reports,
  public.devices, private.report_counters, private.push_records, private.push_feed, private.announced_items,
  private.dropped_pictures cascade;
delete from auth.users;
